import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, ListRow, ScrollScreen, usePageItems } from '~/common/ui';
import { useActiveCommunity } from '~/services';
import { useReports } from '../hooks/useReports';

export function AdminScreen(): ReactElement {
  const { community } = useActiveCommunity();
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const reports = useReports(community.id, 'open');
  const count = usePageItems(reports).length;

  function waiting(): string | null {
    if (!reports.data) return null;
    if (reports.hasNextPage)
      return t('admin.manyOpenReports', { number: count });
    return count ? t('admin.openReports', { count }) : t('admin.noOpenReports');
  }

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
        subtitle={waiting()}
        onPress={() => navigation.navigate('AdminReports')}
      />
      <Divider />
    </ScrollScreen>
  );
}
