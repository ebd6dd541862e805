import { useTranslation } from 'react-i18next';
import { usePageItems } from '~/common/ui';
import { useReports } from './useReports';

/** How many reports wait for a referent. `summary` is null until that is known. */
export function useOpenReports(communityId: string): {
  count: number;
  summary: string | null;
} {
  const { t } = useTranslation('moderation');
  const reports = useReports(communityId, 'open');
  const count = usePageItems(reports).length;

  function summarise(): string | null {
    if (!reports.data) return null;
    if (reports.hasNextPage)
      return t('admin.manyOpenReports', { number: count });
    return count ? t('admin.openReports', { count }) : t('admin.noOpenReports');
  }

  return { count, summary: summarise() };
}
