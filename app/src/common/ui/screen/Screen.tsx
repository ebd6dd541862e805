import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from './keyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, space } from '~/styles';
import { TitleBar, type TitleBarProps } from './TitleBar';
import { useGoBack } from './useGoBack';
import { usePageTitle } from './usePageTitle';

interface Props extends TitleBarProps {
  children: ReactNode;
}

/** A screen whose content fills it, such as a list. A footer rides above the keyboard. */
export function Screen({
  children,
  footer,
  ...bar
}: Props & { footer?: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const goBack = useGoBack();
  usePageTitle(bar.title);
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
export function ScrollScreen({ children, ...bar }: Props): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const goBack = useGoBack();
  usePageTitle(bar.title);
  return (
    <View style={styles.page}>
      <TitleBar onBack={goBack} {...bar} />
      <KeyboardAwareScrollView
        bottomOffset={space.xxl * 2}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: bottom + space.l,
        }}>
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
