import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Inline } from '~/common/ui';
import { useCopyText } from '~/common/useCopyText';
import { useMe } from '~/services';
import { useReplyDraft } from '../hooks/useReplyDraft';
import { ReplyRow } from './ReplyRow';

/** What was being typed when the request stopped taking replies. */
export function KeptDraft({
  requestId,
}: {
  requestId: string;
}): ReactElement | null {
  const { t } = useTranslation(['help', 'common']);
  const me = useMe();
  const copy = useCopyText();
  const [text, setText] = useReplyDraft(requestId);
  if (!text.trim()) return null;
  return (
    <ReplyRow
      name={me.displayName}
      photoUrl={me.photoUrl}
      detail={t('notSent')}
      body={text}>
      <Inline>
        <Button
          compact
          variant="outlined"
          tone="neutral"
          icon="content-copy"
          label={t('copy')}
          onPress={() => void copy(text)}
        />
        <Button
          compact
          variant="outlined"
          tone="neutral"
          label={t('common:discard')}
          onPress={() => setText('')}
        />
      </Inline>
    </ReplyRow>
  );
}
