import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, useIsCramped } from '~/styles';
import { Tappable, type TappableProps } from '../buttons/Tappable';
import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../typography/Text';

export interface ListRowProps extends Pick<
  TappableProps,
  | 'onPress'
  | 'onLongPress'
  | 'role'
  | 'disabled'
  | 'aria-label'
  | 'aria-checked'
  | 'aria-expanded'
> {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** Before the text, in place of an icon: an avatar, say. */
  leading?: ReactNode;
  /** After the text, and part of the row's target: a badge or a count. */
  trailing?: ReactNode;
  /** A control of its own at the row's end. */
  action?: ReactNode;
  /** Says that the row opens another screen. */
  chevron?: boolean;
  danger?: boolean;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  chevron,
  danger,
  children,
  ...control
}: ListRowProps): ReactElement {
  const Frame = control.onPress ? Tappable : View;
  const cramped = useIsCramped();
  const ink = control.disabled ? 'muted' : 'text';
  return (
    <View style={styles.line}>
      <Frame {...control} style={[styles.row, cramped && styles.tight]}>
        {leading ??
          (icon && !cramped && (
            <Icon name={icon} color={danger ? 'danger' : 'muted'} />
          ))}
        <View style={styles.words}>
          <Text
            variant={leading ? 'bodyStrong' : 'body'}
            color={danger ? 'danger' : ink}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="muted">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing}
        {chevron && <Icon name="chevron-right" />}
      </Frame>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 56,
    paddingHorizontal: size.gutter,
    paddingVertical: space.m,
  },
  tight: { gap: space.xs },
  words: { flex: 1, gap: 2 },
  action: { flexDirection: 'row', maxWidth: '50%', paddingRight: space.s },
});
