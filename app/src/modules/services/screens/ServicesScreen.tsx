import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import {
  Chips,
  Divider,
  EmptyState,
  List,
  Screen,
  SectionTitle,
  usePageItems,
} from '~/common/ui';
import { useActiveCommunity, useMemberships } from '~/services';
import { ServiceRow } from '../components/ServiceRow';
import { useServiceList } from '../hooks/useServiceList';

const sections = ['all', 'deals'] as const;

export function ServicesScreen({
  route,
}: ScreenProps<'Services'>): ReactElement {
  const { t } = useTranslation('services');
  const active = useActiveCommunity();
  const { community } =
    useMemberships().find(
      each => each.community.id === route.params?.communityId,
    ) ?? active;
  const { city } = community;
  const [section, setSection] = useState<(typeof sections)[number]>('all');
  const query = useServiceList(
    community.id,
    section === 'deals' ? section : undefined,
    route.params?.words,
  );
  const services = usePageItems(query);
  const startsGroup = (index: number): boolean =>
    Boolean(services[0]?.matches) &&
    services[index]?.matches !== services[index - 1]?.matches;

  return (
    <Screen title={t('title')} subtitle={city}>
      <Chips
        label={t('sections.label')}
        options={sections.map(value => ({
          value,
          label: t(`sections.${value}`),
        }))}
        value={section}
        onChange={setSection}
      />
      <Divider />
      <List
        query={query}
        items={services}
        keyExtractor={service => service.id}
        renderItem={(service, index) => (
          <>
            {startsGroup(index) && (
              <SectionTitle
                title={service.matches ? t('matching') : t('others', { city })}
              />
            )}
            <ServiceRow service={service} />
          </>
        )}
        empty={
          <EmptyState
            icon="storefront"
            title={t(`empty.${section}`, { city })}
            message={t('empty.hint')}
          />
        }
      />
    </Screen>
  );
}
