import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '~/common/routes';
import { Stack, Text } from '~/common/ui';
import {
  communityKey,
  rewriteQueued,
  useActiveCommunity,
  useOutboxItems,
  useServices,
} from '~/services';
import { RequestForm, type FormPhoto } from '../components/RequestForm';
import { askForHelp, changeRequest } from '../service/outboxKinds';
import type { RequestText } from '../types';

const blank: RequestText = { type: 'recommendation', title: '', body: null };

/** A new request, or one that is still in the outbox. */
export function AskScreen({
  navigation,
  route,
}: ScreenProps<'HelpNew'>): ReactElement {
  const { t } = useTranslation(['help', 'common']);
  const services = useServices();
  const { outbox } = services;
  const { community } = useActiveCommunity();
  const items = useOutboxItems(askForHelp);
  // Kept from the first render: the item leaves the outbox if the connection returns meanwhile.
  const [queued] = useState(() =>
    items.find(item => item.clientId === route.params?.clientId),
  );
  const communityId = queued?.payload.communityId ?? community.id;

  async function submit(text: RequestText, { file }: FormPhoto): Promise<void> {
    const payload = { ...text, communityId };
    if (!queued)
      return void (await outbox.add(askForHelp, payload, { attachment: file }));
    const requestId = await rewriteQueued(
      services,
      askForHelp,
      queued.clientId,
      payload,
      file,
    );
    if (requestId === null) return;
    const keepPhoto = file === queued.attachment;
    await outbox.add(
      changeRequest,
      { ...payload, requestId, action: 'edit', keepPhoto },
      { attachment: keepPhoto ? null : file },
    );
  }

  return (
    <RequestForm
      title={t(queued ? 'edit.title' : 'ask.title')}
      submitLabel={t(queued ? 'common:save' : 'ask.submit')}
      draftKey={communityKey(
        communityId,
        'help',
        'ask',
        queued?.clientId ?? null,
      )}
      initial={queued?.payload ?? blank}
      initialPhoto={{ file: queued?.attachment ?? null, storedUrl: null }}
      suggestFrom={queued ? undefined : communityId}
      onSubmit={submit}
      onDone={() => navigation.popTo('Tabs', { screen: 'Help' })}>
      <Stack padded>
        <Text variant="small" color="muted">
          {t('ask.audience', { community: community.name })}
        </Text>
      </Stack>
    </RequestForm>
  );
}
