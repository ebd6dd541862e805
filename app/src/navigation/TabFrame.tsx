import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TabParams } from '~/common/routes';
import {
  CrashBoundary,
  IconButton,
  KeyboardAvoidingView,
  TitleBar,
} from '~/common/ui';
import { useCommunityPicker } from '~/modules/communities';
import { useUnreadByCommunity } from '~/modules/messages';
import { AdminButton } from '~/modules/moderation';
import { UnsentBanner } from '~/modules/unsent';
import { useActiveCommunity } from '~/services';
import { LinkParams } from './LinkParams';

/** What surrounds every tab: the top bar with the community picker, Admin and Settings. */
export function TabFrame({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useRoute().name as keyof TabParams;
  const { community, membership } = useActiveCommunity();
  const picker = useCommunityPicker(useUnreadByCommunity());
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <TitleBar
        title={t(`tabs.${name}`)}
        {...picker}
        actions={
          <>
            {membership.role === 'referent' && <AdminButton />}
            <IconButton
              icon="settings"
              label={t('settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        }
      />
      <UnsentBanner />
      <View style={styles.fill}>
        <LinkParams>
          <CrashBoundary key={community.id}>{children}</CrashBoundary>
        </LinkParams>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
