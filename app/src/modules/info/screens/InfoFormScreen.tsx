import { infoSections } from '@doorstep/contract';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import { GoneState, QueryView, ScrollScreen } from '~/common/ui';
import { useActiveCommunity } from '~/services';
import { EntryForm } from '../components/EntryForm';
import { useInfoEntries } from '../hooks/useInfoEntries';
import { useShownEntries, type ShownEntry } from '../hooks/useShownEntries';

export function InfoFormScreen({
  route,
}: ScreenProps<'InfoForm'>): ReactElement {
  const { t } = useTranslation('info');
  const { community } = useActiveCommunity();
  const query = useInfoEntries(community.id);
  const { entryId, section: asked } = route.params ?? {};
  // An unsent entry may reach the server, and get its id, while it is being edited.
  const current = useShownEntries(community.id, query.data).find(
    ({ id, stored }) => entryId && [id, stored?.clientId].includes(entryId),
  );
  // If someone deletes it meanwhile, what was typed stays on screen.
  const latest = useRef<ShownEntry>(undefined);
  const entry = (latest.current = current ?? latest.current);
  const section =
    entry?.values.section ??
    infoSections.find(name => name === asked) ??
    'rules';

  return (
    <ScrollScreen title={t(`sections.${section}`)} subtitle={community.name}>
      {entryId && !entry ? (
        <QueryView query={query}>{() => <GoneState />}</QueryView>
      ) : (
        <EntryForm communityId={community.id} section={section} entry={entry} />
      )}
    </ScrollScreen>
  );
}
