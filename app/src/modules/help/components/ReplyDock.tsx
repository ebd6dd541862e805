import { limits, type HelpDetail } from '@doorstep/contract';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Banner, Button, Composer, useLeaveGuard } from '~/common/ui';
import { BlockNotice, useIsBlocked } from '~/modules/directory';
import { rewriteQueued, useServices } from '~/services';
import type { RequestActions } from '../hooks/useRequestActions';
import { useReplyDraft } from '../hooks/useReplyDraft';
import { replyToRequest } from '../service/outboxKinds';

/** A reply to rewrite: a delivered one by its id, or a queued one by its clientId. */
export type ReplyInEdit = { body: string } & (
  { replyId: string } | { clientId: string }
);

interface Props {
  request: HelpDetail;
  actions: RequestActions;
  editing: ReplyInEdit | null;
  onEditEnd: () => void;
  onSent: () => void;
}

/** The foot of a request: the composer, or why there is none. */
export function ReplyDock({
  request,
  actions,
  editing,
  onEditEnd,
  onSent,
}: Props): ReactElement {
  const { t } = useTranslation('help');
  const services = useServices();
  const [draft, setDraft] = useReplyDraft(request.id);
  const isBlocked = useIsBlocked(request.authorId);
  const address = { communityId: request.communityId, requestId: request.id };

  async function save(reply: ReplyInEdit, body: string): Promise<void> {
    const replyId =
      'replyId' in reply
        ? reply.replyId
        : await rewriteQueued(services, replyToRequest, reply.clientId, {
            ...address,
            body,
          });
    if (replyId) await actions.change({ action: 'editReply', replyId, body });
    onEditEnd();
  }

  if (editing) {
    const key = 'replyId' in editing ? editing.replyId : editing.clientId;
    return (
      <ReplyEditor
        key={key}
        initial={editing.body}
        onSave={body => save(editing, body)}
        onCancel={onEditEnd}
      />
    );
  }

  if (request.status !== 'open') {
    return (
      <Banner tone="neutral" icon="check-circle" message={t('resolve.closed')}>
        {actions.isMine && (
          <Button
            compact
            variant="outlined"
            tone="neutral"
            label={t('resolve.reopen')}
            onPress={actions.reopen}
          />
        )}
      </Banner>
    );
  }

  if (isBlocked || request.authorUnavailable)
    return <BlockNotice person={request.author} isOwn={isBlocked} />;

  return (
    <Composer
      label={t('reply.write')}
      sendLabel={t('reply.send')}
      value={draft}
      onChangeText={setDraft}
      maxCharacters={limits.reply}
      onSend={async body => {
        await services.outbox.add(replyToRequest, { ...address, body });
        onSent();
      }}
    />
  );
}

interface EditorProps {
  initial: string;
  onSave: (body: string) => Promise<void>;
  onCancel: () => void;
}

function ReplyEditor({ initial, onSave, onCancel }: EditorProps): ReactElement {
  const { t } = useTranslation(['help', 'common']);
  const [text, setText] = useState(initial);
  const input = useRef<TextInput>(null);
  useEffect(() => input.current?.focus(), []);
  useLeaveGuard(text !== initial);
  return (
    <>
      <Banner icon="edit" message={t('reply.editing')} onDismiss={onCancel} />
      <Composer
        ref={input}
        label={t('reply.yours')}
        sendLabel={t('common:save')}
        value={text}
        onChangeText={setText}
        maxCharacters={limits.reply}
        onSend={onSave}
      />
    </>
  );
}
