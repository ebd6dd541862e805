import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, ScrollScreen } from '~/common/ui';
import {
  AccountSettings,
  DeleteAccountRow,
  SignOutRow,
} from '~/modules/accounts';
import { CommunitySettings, LeaveRow } from '~/modules/communities';
import { PermissionBanner } from '~/modules/notifications';
import { useSession } from '~/services';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { active } = useSession();
  return (
    <ScrollScreen title={t('settings')} subtitle={active?.community.name}>
      {active && (
        <CommunitySettings notificationBanners={<PermissionBanner />} />
      )}
      <AccountSettings />
      <SignOutRow />
      <Divider band />
      {active && <LeaveRow />}
      <DeleteAccountRow />
    </ScrollScreen>
  );
}
