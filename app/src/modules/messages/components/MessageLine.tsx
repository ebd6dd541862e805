import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Tappable } from '~/common/ui';
import { size, space } from '~/styles';

interface Props {
  sender: string;
  isMine: boolean;
  endsRun: boolean;
  optionsLabel: string;
  onOptions: (() => void) | undefined;
  notice: ReactNode;
  /** The bubble. Given from outside, it is not rendered again as a pointer passes. */
  children: ReactNode;
}

export function MessageLine({
  sender,
  isMine,
  endsRun,
  optionsLabel,
  onOptions,
  notice,
  children,
}: Props): ReactElement {
  const [isPointedAt, setIsPointedAt] = useState(false);
  const point = (): void => setIsPointedAt(true);
  const leave = (): void => setIsPointedAt(false);
  return (
    <View
      role="article"
      aria-label={sender}
      onPointerEnter={point}
      onPointerLeave={leave}
      style={[styles.line, isMine && styles.mine, endsRun && styles.endOfRun]}>
      {children}
      {/* A finger holds the bubble; a mouse, a keyboard and a screen reader find this. */}
      {onOptions && (
        <Tappable
          aria-label={optionsLabel}
          feedback="dim"
          onPress={onOptions}
          onFocus={point}
          onBlur={leave}
          style={styles.options}>
          {isPointedAt && <Icon name="more-horiz" size={20} />}
        </Tappable>
      )}
      {notice}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: size.gutter,
    marginBottom: 3,
  },
  endOfRun: { marginBottom: space.m },
  mine: { flexDirection: 'row-reverse' },
  // The target overhangs a one-line bubble, which stays as low as its text.
  options: {
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -space.xs,
  },
});
