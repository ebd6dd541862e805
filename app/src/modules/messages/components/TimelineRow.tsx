import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Text } from '~/common/ui';
import { useDates } from '~/i18n';
import { defineStyles, size, space } from '~/styles';
import type { RowActions } from '../hooks/useRowActions';
import { isUnsent, timeOf, type Entry } from '../utils/entries';
import { Bubble } from './Bubble';
import { UnsentNotice } from './UnsentNotice';

interface Props {
  entry: Entry;
  isMine: boolean;
  otherName: string;
  startsDay: boolean;
  /** Above zero, the unread marker stands over this row. */
  missedCount: number;
  endsRun: boolean;
  actions: RowActions;
}

export const TimelineRow = memo(function TimelineRow({
  entry,
  isMine,
  otherName,
  startsDay,
  missedCount,
  endsRun,
  actions,
}: Props): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const dates = useDates();
  const [isPointedAt, setIsPointedAt] = useState(false);
  const sender = isMine ? t('you') : otherName;
  const time = dates.time(timeOf(entry));
  const hasOptions = isUnsent(entry) || !entry.removed;
  const showOptions = hasOptions ? () => actions.showOptions(entry) : undefined;
  const point = (): void => setIsPointedAt(true);
  const leave = (): void => setIsPointedAt(false);

  return (
    <View style={endsRun ? styles.endOfRun : styles.withinRun}>
      {startsDay && (
        <Text
          variant="captionStrong"
          color="muted"
          heading={2}
          centered
          style={styles.day}>
          {dates.day(timeOf(entry))}
        </Text>
      )}
      {missedCount > 0 && (
        <Text
          variant="smallStrong"
          color="accent"
          heading={2}
          centered
          style={styles.marker}>
          {t('thread.unreadMarker', { count: missedCount })}
        </Text>
      )}
      <View
        role="article"
        aria-label={sender}
        onPointerEnter={point}
        onPointerLeave={leave}
        style={[styles.line, isMine && styles.mine]}>
        <Bubble
          entry={entry}
          isMine={isMine}
          sender={sender}
          time={time}
          endsRun={endsRun}
          onLongPress={showOptions}
          onOpenCited={actions.openCited}
        />
        {/* A finger holds the bubble; a mouse, a keyboard and a screen reader find this. */}
        {showOptions && (
          <Tappable
            aria-label={t('message.options', { sender, time })}
            feedback="dim"
            onPress={showOptions}
            onFocus={point}
            onBlur={leave}
            style={styles.options}>
            {isPointedAt && <Icon name="more-horiz" size={20} />}
          </Tappable>
        )}
        {isUnsent(entry) && <UnsentNotice item={entry} />}
      </View>
    </View>
  );
});

const useStyles = defineStyles(colors => ({
  withinRun: { paddingBottom: 3 },
  endOfRun: { paddingBottom: space.m },
  day: {
    paddingHorizontal: size.gutter,
    paddingTop: space.m,
    paddingBottom: space.m,
  },
  marker: {
    marginBottom: space.m,
    paddingHorizontal: size.gutter,
    paddingVertical: 6,
    backgroundColor: colors.accentWash,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: size.gutter,
  },
  mine: { flexDirection: 'row-reverse' },
  // The target overhangs a one-line bubble, which stays as low as its text.
  options: {
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -space.xs,
  },
}));
