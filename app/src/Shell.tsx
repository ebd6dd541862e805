import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CrashBoundary, KitRoot } from '~/common/ui';
import { Navigation } from '~/navigation';
import { useSession } from '~/services';
import { defineStyles, size } from '~/styles';
import { useFontsSettled } from '~/styles/fonts';

/** The page under every screen: one centred column, shown once the session is known. */
export function Shell(): ReactElement {
  const styles = useStyles();
  const wide = useWindowDimensions().width > size.column;
  const { status } = useSession();
  const ready = useFontsSettled() && status !== 'starting';

  useEffect(() => {
    if (ready) void hideAsync();
  }, [ready]);

  return (
    <SafeAreaView edges={['left', 'right']} style={styles.ground}>
      <StatusBar style="auto" />
      <KitRoot>
        <View role="main" style={[styles.column, wide && styles.edged]}>
          <CrashBoundary>{ready && <Navigation />}</CrashBoundary>
        </View>
      </KitRoot>
    </SafeAreaView>
  );
}

const useStyles = defineStyles(colors => ({
  ground: { flex: 1, backgroundColor: colors.raised },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    backgroundColor: colors.page,
  },
  edged: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
}));
