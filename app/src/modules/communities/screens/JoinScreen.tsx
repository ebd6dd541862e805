import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '~/common/routes';
import {
  Divider,
  IconButton,
  ListRow,
  ScrollScreen,
  useToast,
} from '~/common/ui';
import { useGoHome } from '~/common/useGoHome';
import { DeleteAccountRow, SignOutRow } from '~/modules/accounts';
import { UnsentBanner } from '~/modules/unsent';
import { useServices, useSession } from '~/services';
import { CodeForm, type Invitation } from '../components/CodeForm';
import { JoinForm } from '../components/JoinForm';
import { RemovalNotices } from '../components/RemovalNotices';

export function JoinScreen({
  navigation,
  route,
}: ScreenProps<'Join'>): ReactElement {
  const { t } = useTranslation(['communities', 'common']);
  const { session } = useServices();
  const toast = useToast();
  const goHome = useGoHome();
  const isNewcomer = useSession().active === null;
  const [invitation, setInvitation] = useState<Invitation | null>(null);

  async function enter({
    community: { id, name },
    membership,
  }: Invitation): Promise<void> {
    await session.refresh();
    session.selectCommunity(id);
    toast(t(membership ? 'join.already' : 'join.welcome', { name }));
    // With a first community, the navigator starts afresh by itself.
    if (!isNewcomer) goHome();
  }

  function startAgain(): void {
    navigation.setParams({ code: undefined });
    setInvitation(null);
  }

  if (invitation) {
    return (
      <ScrollScreen
        key={invitation.code}
        title={t('join.title')}
        onBack={startAgain}>
        <JoinForm
          invitation={invitation}
          onJoined={() => enter(invitation)}
          onCancel={startAgain}
        />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      title={t('join.title')}
      actions={
        isNewcomer && (
          <IconButton
            icon="settings"
            label={t('common:settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        )
      }>
      {isNewcomer && (
        <>
          <RemovalNotices />
          <UnsentBanner />
        </>
      )}
      <CodeForm
        linkedCode={route.params?.code}
        onFound={found =>
          found.membership ? enter(found) : setInvitation(found)
        }
      />
      {isNewcomer && (
        <View style={styles.exits}>
          <Divider />
          <ListRow
            icon="chat-bubble-outline"
            title={t('join.pastThreads')}
            chevron
            onPress={() => navigation.navigate('PastThreads')}
          />
          <SignOutRow />
          <DeleteAccountRow />
        </View>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ exits: { marginTop: 'auto' } });
