import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, ListRow, ScrollScreen } from '~/common/ui';
import { useFreshCounts } from '~/modules/communities';
import { useActiveCommunity } from '~/services';
import { useOpenReports } from '../hooks/useOpenReports';

export function AdminScreen(): ReactElement {
  const { community } = useActiveCommunity();
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const reports = useOpenReports(community.id);
  useFreshCounts();

  return (
    <ScrollScreen title={t('admin.title')} subtitle={community.name}>
      <ListRow
        chevron
        icon="vpn-key"
        title={t('codes.title')}
        subtitle={t('admin.codesHint')}
        onPress={() => navigation.navigate('AdminCodes')}
      />
      <Divider />
      <ListRow
        chevron
        icon="group"
        title={t('members.title')}
        subtitle={t('admin.memberCount', { count: community.memberCount })}
        onPress={() => navigation.navigate('AdminMembers')}
      />
      <Divider />
      <ListRow
        chevron
        icon="outlined-flag"
        title={t('reports.title')}
        subtitle={reports.summary}
        onPress={() => navigation.navigate('AdminReports')}
      />
      <Divider />
    </ScrollScreen>
  );
}
