import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '~/common/routes';
import { Banner, Button, Stack, Text } from '~/common/ui';
import { size, space } from '~/styles';
import { Street } from '../components/Street';
import { useAuthOptions } from '../hooks/useAuthOptions';
import { useLanguageMenu } from '../hooks/useLanguageMenu';

export function WelcomeScreen({
  navigation,
  route,
}: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { top, bottom } = useSafeAreaInsets();
  const language = useLanguageMenu();
  const demo = useAuthOptions().data?.demo;
  const next = route.params?.next;
  const waiting = next?.includes('join?') ? 'invited' : 'linked';
  return (
    <ScrollView
      contentContainerStyle={[
        styles.page,
        { paddingTop: top, paddingBottom: bottom + space.xl },
      ]}>
      {demo && <Banner message={t('welcome.demo')} />}
      <Button
        compact
        variant="plain"
        tone="neutral"
        icon="language"
        label={language.name}
        aria-label={language.label}
        onPress={language.open}
        style={styles.language}
      />
      <View style={styles.opening}>
        <Street />
        <Stack gap="s" style={styles.words}>
          <Text variant="display" heading={1} centered>
            {t('common:appName')}
          </Text>
          <Text color="muted" centered>
            {t(`welcome.${next ? waiting : 'promise'}`)}
          </Text>
        </Stack>
      </View>
      <Stack style={styles.words}>
        <Button
          label={t('signUp.action')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          label={t('signIn.action')}
          variant="outlined"
          onPress={() => navigation.navigate('SignIn')}
        />
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  language: { alignSelf: 'flex-end', marginTop: space.s },
  opening: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xl,
    paddingTop: space.s,
    paddingBottom: space.xxl,
  },
  words: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    paddingHorizontal: size.gutter * 1.5,
  },
});
