import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { ListRow, type ListRowProps } from '../layout/ListRow';
import { Stack } from '../layout/Stack';
import { Text } from '../typography/Text';

interface Heading {
  title: string;
  message?: string;
}

export interface Question extends Heading {
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** Shown between the message and the buttons. */
  details?: ReactNode;
}

export interface Action extends Pick<
  ListRowProps,
  | 'icon'
  | 'subtitle'
  | 'leading'
  | 'trailing'
  | 'danger'
  | 'disabled'
  | 'aria-label'
> {
  label: string;
  onPress: () => unknown;
}

export interface Menu extends Heading {
  /** Falsy entries are left out, so an action can be written `canEdit && {…}`. */
  actions: readonly (Action | false | null | undefined)[];
}

function SheetHeading({ title, message }: Heading): ReactElement {
  return (
    // A browser starts its focus here, and not on a button that deletes.
    <Stack padded gap="s" tabIndex={-1}>
      <Text variant="heading" heading={2}>
        {title}
      </Text>
      {message ? <Text color="muted">{message}</Text> : null}
    </Stack>
  );
}

export function QuestionContent({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer: (yes: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SheetHeading title={question.title} message={question.message} />
      {question.details}
      <Stack padded>
        <Button
          label={question.confirmLabel}
          tone={question.danger ? 'danger' : 'accent'}
          onPress={() => onAnswer(true)}
        />
        <Button
          label={question.cancelLabel ?? t('cancel')}
          variant="outlined"
          tone="neutral"
          onPress={() => onAnswer(false)}
        />
      </Stack>
    </>
  );
}

export function MenuContent({
  menu,
  onPick,
}: {
  menu: Menu;
  onPick: (action: Action | null) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SheetHeading title={menu.title} message={menu.message} />
      {menu.actions.map((action, index) => {
        if (!action) return null;
        const { label, ...row } = action;
        return (
          <ListRow
            key={index}
            {...row}
            title={label}
            onPress={() => onPick(action)}
          />
        );
      })}
      <Stack padded>
        <Button
          label={t('cancel')}
          variant="outlined"
          tone="neutral"
          onPress={() => onPick(null)}
        />
      </Stack>
    </>
  );
}
