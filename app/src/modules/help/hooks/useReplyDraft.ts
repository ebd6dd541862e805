import { useDraft } from '~/services';

export function useReplyDraft(
  requestId: string,
): [text: string, setText: (text: string) => void] {
  const [text, setText, clear] = useDraft(['help', 'reply', requestId], '');
  return [text, typed => (typed ? setText(typed) : clear())];
}
