import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, size, space } from '~/styles';
import { Tappable } from '../buttons/Tappable';
import { Text } from '../typography/Text';
import { BackButton } from './BackButton';
import { OfflineBar } from './OfflineBar';

export interface TitleBarProps {
  title: string;
  subtitle?: ReactNode;
  /** Before the title: an avatar, say. */
  leading?: ReactNode;
  /** Makes the title a control. */
  titleAction?: { label: string; onPress: () => void };
  /** Icon buttons at the right. */
  actions?: ReactNode;
  onBack?: () => void;
}

export function TitleBar({
  title,
  subtitle,
  leading,
  titleAction,
  actions,
  onBack,
}: TitleBarProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const titleVariant = leading ? 'subheading' : onBack ? 'heading' : 'title';
  return (
    <View style={[styles.ground, { paddingTop: top }]}>
      <View style={[styles.bar, onBack && styles.withBack]}>
        {onBack && <BackButton onPress={onBack} />}
        <View style={styles.titleBlock}>
          {/* Behind the words, so that the title stays a heading and a press tints the ground. */}
          {titleAction && (
            <Tappable
              aria-label={titleAction.label}
              onPress={titleAction.onPress}
              style={styles.titleTarget}
            />
          )}
          {leading ? <View style={styles.untouched}>{leading}</View> : null}
          <View style={[styles.words, styles.untouched]}>
            <Text
              variant={titleVariant}
              heading={1}
              capped
              numberOfLines={subtitle ? 1 : 2}>
              {title}
            </Text>
            {typeof subtitle === 'string' ? (
              <Text variant="small" color="muted" capped numberOfLines={1}>
                {subtitle}
              </Text>
            ) : (
              subtitle
            )}
          </View>
        </View>
        {actions}
      </View>
      <OfflineBar />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  ground: { backgroundColor: colors.page },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.bar,
    paddingLeft: space.s,
    paddingRight: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  withBack: { paddingLeft: space.xs },
  titleBlock: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
  },
  titleTarget: { position: 'absolute', inset: 0 },
  words: { flex: 1 },
  untouched: { pointerEvents: 'none' },
}));
