import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, LinkedText, Photo, Text } from '~/common/ui';
import { useRowTranslation } from '~/i18n';
import { defineStyles, radius, space } from '~/styles';
import {
  contentOf,
  isUnsent,
  type Citation,
  type Entry,
} from '../utils/entries';
import { Quote } from './Quote';
import { UnsentState } from './UnsentState';

interface Props {
  entry: Entry;
  isMine: boolean;
  sender: string;
  time: string;
  endsRun: boolean;
  onLongPress: (() => void) | undefined;
  onOpenCited: ((citation: Citation) => void) | null;
}

const looks = {
  theirs: { ink: 'text', quiet: 'muted', link: 'accent' },
  mine: { ink: 'onAccent', quiet: 'onAccent', link: 'onAccent' },
  // Paler rather than see-through, which would cost the text its contrast.
  unsent: { ink: 'text', quiet: 'muted', link: 'accent' },
  removed: { ink: 'muted', quiet: 'muted', link: 'muted' },
} as const;

export function Bubble({
  entry,
  isMine,
  sender,
  time,
  endsRun,
  onLongPress,
  onOpenCited,
}: Props): ReactElement {
  const t = useRowTranslation('messages');
  const styles = useStyles();
  const { text, imageUrl, localUri, citation, removed } = contentOf(entry);
  const look = isUnsent(entry)
    ? 'unsent'
    : removed
      ? 'removed'
      : isMine
        ? 'mine'
        : 'theirs';
  const { ink, quiet, link } = looks[look];
  const hasPhoto = Boolean(imageUrl ?? localUri);
  const isWordsAlone = !hasPhoto && !citation;
  const words = (
    <>
      {removed ? (
        <Text variant="small" color={ink} style={styles.text}>
          {t(`message.${removed}`)}
        </Text>
      ) : text ? (
        <LinkedText color={ink} linkColor={link} style={styles.text}>
          {text}
        </LinkedText>
      ) : null}
      <View style={styles.state}>
        {isUnsent(entry) ? (
          <UnsentState item={entry} />
        ) : (
          <Text
            variant="caption"
            color={quiet}
            selectable={false}
            style={styles.text}>
            {time}
          </Text>
        )}
        {look === 'mine' && <SentMark />}
      </View>
    </>
  );

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLongPress={onLongPress}
      style={[
        styles.bubble,
        styles[look],
        hasPhoto && styles.withPhoto,
        isWordsAlone && styles.words,
        endsRun && (isMine ? styles.tailRight : styles.tailLeft),
      ]}>
      {citation && (
        <Quote citation={citation} onOpen={onOpenCited} style={styles.inlay} />
      )}
      {hasPhoto && (
        <View style={styles.inlay}>
          <Photo
            url={imageUrl}
            localUri={localUri}
            label={
              isMine ? t('message.ownPhoto') : t('message.photo', { sender })
            }
            onLongPress={onLongPress}
            style={styles.photo}
          />
        </View>
      )}
      {isWordsAlone ? words : <View style={styles.words}>{words}</View>}
    </Pressable>
  );
}

const SentMark = memo(function SentMark(): ReactElement {
  const t = useRowTranslation('messages');
  return (
    <View role="img" accessible aria-label={t('state.sent')}>
      <Icon name="check" size={14} color={looks.mine.quiet} />
    </View>
  );
});

const useStyles = defineStyles(colors => ({
  bubble: {
    maxWidth: '70%',
    borderRadius: radius.bubble,
    borderWidth: 1,
    borderColor: 'transparent',
    cursor: 'auto',
  },
  theirs: { backgroundColor: colors.inset },
  mine: { backgroundColor: colors.accent },
  unsent: { backgroundColor: colors.accentWash, borderColor: colors.border },
  removed: { borderColor: colors.border },
  withPhoto: { width: 300 },
  tailLeft: { borderBottomLeftRadius: space.xs },
  tailRight: { borderBottomRightRadius: space.xs },
  inlay: { marginHorizontal: 2, marginTop: 2 },
  photo: { borderRadius: radius.bubble - 3 },
  // The time shares the text's line where there is room, and otherwise takes its own.
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: space.s,
    paddingHorizontal: 11,
    paddingVertical: 7,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
  state: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    marginLeft: 'auto',
  },
}));
