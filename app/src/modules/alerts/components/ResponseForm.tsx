import {
  alertChangeInput,
  limits,
  parseInput,
  type Alert,
  type AlertStatus,
} from '@doorstep/contract';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Field,
  problemText,
  SectionTitle,
  Stack,
  useFailureToast,
  useSheets,
} from '~/common/ui';
import {
  communityKey,
  useDraft,
  useOutboxItems,
  useServices,
} from '~/services';
import { changeAlert } from '../service/alertsSync';

/** A referent's controls: the note, and the statuses that the alert can still take. */
export function ResponseForm({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alerts');
  const { outbox } = useServices();
  const { confirm } = useSheets();
  const showFailure = useFailureToast();
  const queued = useOutboxItems(changeAlert)
    .filter(item => item.payload.alertId === alert.id && !item.refusal)
    .map(item => item.payload);
  const { status, note: savedNote } = queued.reduce(
    (state, change) => ({ ...state, ...change }),
    { status: alert.status, note: alert.note as string | null | undefined },
  );

  // Null until they type, so that the field follows another referent's note and never overwrites it unseen.
  const [typed, setTyped, clearTyped] = useDraft<string | null>(
    communityKey(alert.communityId, 'alerts', 'note', alert.id),
    null,
  );
  const shown = typed ?? savedNote ?? '';
  const isEdited = shown.trim() !== (savedNote ?? '');
  const checked = parseInput(alertChangeInput, { status, note: shown });
  const problem = checked.ok ? undefined : checked.problems.note;

  async function save(next: AlertStatus): Promise<void> {
    if (!checked.ok) return;
    const question = {
      title: t('detail.resolveQuestion'),
      message: t('detail.resolveMessage'),
      confirmLabel: t('detail.resolve'),
    };
    if (
      next === 'resolved' &&
      status !== 'resolved' &&
      !(await confirm(question))
    )
      return;
    await outbox.add(changeAlert, {
      alertId: alert.id,
      status: next,
      ...(isEdited && { note: checked.value.note }),
    });
    clearTyped();
  }

  const moveTo = (next: AlertStatus) => (): void =>
    void save(next).catch(showFailure);

  return (
    <>
      <SectionTitle title={t('detail.respond')} />
      <Field
        value={shown}
        maxCharacters={limits.note}
        error={problem && problemText(problem)}
        label={t('detail.noteField')}
        hint={t('detail.noteHint')}
        optional
        multiline
        onChangeText={setTyped}
      />
      <Stack padded>
        {status === 'active' && (
          <Button
            label={t('detail.acknowledge')}
            onPress={moveTo('acknowledged')}
          />
        )}
        {status !== 'resolved' && (
          <Button
            variant={status === 'active' ? 'outlined' : 'filled'}
            label={t('detail.resolve')}
            onPress={moveTo('resolved')}
          />
        )}
        {isEdited && (
          <Button
            variant="outlined"
            tone="neutral"
            label={t('detail.saveNote')}
            onPress={moveTo(status)}
          />
        )}
      </Stack>
    </>
  );
}
