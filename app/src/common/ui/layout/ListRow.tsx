import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, useIsCramped } from '~/styles';
import { Tappable, type TappableProps } from '../buttons/Tappable';
import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../typography/Text';
import { Inline } from './Stack';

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
  /** Beside the title. */
  badge?: ReactNode;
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
  badge,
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
  const titleText = (
    <Text
      variant={leading ? 'bodyStrong' : 'body'}
      color={danger ? 'danger' : ink}
      style={styles.title}>
      {title}
    </Text>
  );
  return (
    <View style={[styles.line, cramped && styles.wrapping]}>
      <Frame
        {...control}
        style={[
          styles.row,
          cramped && styles.roomForWords,
          cramped && !leading && styles.tight,
        ]}>
        {leading ??
          (icon && !cramped && (
            <Icon name={icon} color={danger ? 'danger' : 'muted'} />
          ))}
        <View style={styles.words}>
          {badge ? (
            <Inline style={styles.titleLine}>
              {titleText}
              {badge}
            </Inline>
          ) : (
            titleText
          )}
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
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 56,
    paddingHorizontal: size.gutter,
    paddingVertical: space.m,
  },
  // Under large text, a button goes below the words rather than break them.
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  roomForWords: { flexBasis: 240 },
  tight: { gap: space.xs },
  words: { flex: 1, gap: 2 },
  titleLine: { rowGap: 0 },
  title: { flexShrink: 1 },
  action: { flexDirection: 'row', paddingRight: space.m },
});
