import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type Scroller,
} from './keyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, space } from '~/styles';
import { TitleBar, type TitleBarProps } from './TitleBar';
import { useGoBack } from './useGoBack';
import { useHardwareBack } from './useHardwareBack';
import { usePageTitle } from './usePageTitle';

interface Props extends TitleBarProps {
  /** Needed where the title is a name or typed text: a browser's history outlives a sign-out. */
  pageTitle?: string;
  children: ReactNode;
  /** Rides above the keyboard. */
  footer?: ReactNode;
}

/** A screen whose content fills it, such as a list. */
export function Screen({
  children,
  footer,
  pageTitle,
  ...bar
}: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const goBack = useGoBack();
  useHardwareBack(bar.onBack);
  usePageTitle(pageTitle ?? bar.title);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.page}>
      <TitleBar onBack={goBack} {...bar} />
      <View style={styles.page}>{children}</View>
      {footer}
      <View style={{ height: bottom }} />
    </KeyboardAvoidingView>
  );
}

/** A screen that scrolls, and keeps the field being typed in clear of the keyboard. */
export function ScrollScreen({
  children,
  footer,
  scroller,
  pageTitle,
  ...bar
}: Props & { scroller?: Ref<Scroller> }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const goBack = useGoBack();
  useHardwareBack(bar.onBack);
  usePageTitle(pageTitle ?? bar.title);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={styles.page}>
      <TitleBar onBack={goBack} {...bar} />
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={footerHeight + space.xxl * 2}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: footer ? 0 : bottom + space.l,
        }}>
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={[styles.footer, { paddingBottom: bottom }]}>
          <View
            onLayout={event =>
              setFooterHeight(event.nativeEvent.layout.height)
            }>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
}));
