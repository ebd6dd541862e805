import { infoSections } from '@doorstep/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Divider,
  EmptyState,
  FloatingButton,
  List,
  useSheets,
} from '~/common/ui';
import { useActiveCommunity } from '~/services';
import { EntryRow } from '../components/EntryRow';
import { SectionHeading } from '../components/SectionHeading';
import { useInfoEntries } from '../hooks/useInfoEntries';
import { useRevealedCode } from '../hooks/useRevealedCode';
import { useShownEntries, type ShownEntry } from '../hooks/useShownEntries';
import { sectionLayouts } from '../utils/sections';

export function InfoScreen(): ReactElement {
  const { t } = useTranslation('info');
  const navigation = useNavigation();
  const { showMenu } = useSheets();
  const { community, membership } = useActiveCommunity();
  const isReferent = membership.role === 'referent';
  const query = useInfoEntries(community.id);
  const entries = useShownEntries(community.id, query.data);
  const [revealed, reveal] = useRevealedCode(community.id);

  function chooseSection(): void {
    showMenu({
      title: t('add'),
      actions: infoSections.map(section => ({
        icon: sectionLayouts[section].icon,
        label: t(`sections.${section}`),
        onPress: () => navigation.navigate('InfoForm', { section }),
      })),
    });
  }

  function renderEntry(entry: ShownEntry, index: number): ReactElement {
    const { section } = entry.values;
    const opensSection = entries[index - 1]?.values.section !== section;
    return (
      <>
        {index > 0 && <Divider band={opensSection} />}
        {opensSection && <SectionHeading section={section} />}
        <EntryRow
          entry={entry}
          editable={isReferent}
          revealed={revealed === entry.id}
          onReveal={reveal}
        />
      </>
    );
  }

  return (
    <>
      <List
        key={community.id}
        query={query}
        items={entries}
        keyExtractor={entry => entry.id}
        renderItem={renderEntry}
        underFloatingButton={isReferent}
        empty={
          <EmptyState
            icon="apartment"
            title={t(isReferent ? 'empty.referent' : 'empty.member')}
            message={isReferent ? t('empty.referentHint') : undefined}
          />
        }
      />
      {isReferent && (
        <FloatingButton icon="add" label={t('add')} onPress={chooseSection} />
      )}
    </>
  );
}
