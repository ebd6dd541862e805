import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Icon,
  IconButton,
  Inline,
  LinkedText,
  Text,
} from '~/common/ui';
import { defineStyles, size, space } from '~/styles';

interface Props {
  name: string;
  photoUrl: string | null;
  /** After the name: the time, "Edited". */
  detail?: string;
  body: string;
  helpful?: boolean;
  onMenu?: () => void;
  children?: ReactNode;
}

export function ReplyRow({
  name,
  photoUrl,
  detail,
  body,
  helpful,
  onMenu,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('help');
  const styles = useStyles();
  return (
    <View
      role="article"
      aria-label={t('reply.by', { name })}
      style={[styles.row, helpful && styles.helpful]}>
      <Avatar name={name} photoUrl={photoUrl} size={36} />
      <View style={styles.words}>
        <Inline style={styles.byline}>
          <Text variant="smallStrong" style={styles.label}>
            {name}
          </Text>
          {detail ? (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          ) : null}
        </Inline>
        {helpful && (
          <Inline gap="xs" style={styles.mark}>
            <Icon name="check-circle" size={16} color="success" />
            <Text variant="smallStrong" color="success" style={styles.label}>
              {t('reply.helpful')}
            </Text>
          </Inline>
        )}
        <LinkedText>{body}</LinkedText>
        {children}
      </View>
      {onMenu && (
        <View style={styles.menu}>
          <IconButton
            icon="more-horiz"
            color="muted"
            label={t('reply.menu', { name })}
            onPress={onMenu}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.m,
    paddingHorizontal: size.gutter,
    paddingVertical: space.m,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  helpful: { backgroundColor: colors.successWash },
  words: { flex: 1, gap: space.xs },
  byline: { rowGap: 0, marginRight: size.target - space.m },
  mark: { flexWrap: 'nowrap' },
  label: { flexShrink: 1 },
  menu: { position: 'absolute', top: 0, right: space.xs },
}));
