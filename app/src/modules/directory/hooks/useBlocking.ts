import type { Person } from '@doorstep/contract';
import { useTranslation } from 'react-i18next';
import { useFailureToast, useSheets, useToast } from '~/common/ui';
import { useServices } from '~/services';
import { changeBlock } from '../service/changeBlock';

interface Blocking {
  /** Asks first. */
  block(person: Person): Promise<void>;
  unblock(person: Person): Promise<void>;
}

export function useBlocking(): Blocking {
  const { t } = useTranslation('directory');
  const { outbox } = useServices();
  const { confirm } = useSheets();
  const toast = useToast();
  const showFailure = useFailureToast();

  async function change(person: Person, blocked: boolean): Promise<void> {
    try {
      await outbox.add(changeBlock, { person, blocked });
      toast(
        t(blocked ? 'block.done' : 'block.undone', {
          name: person.displayName,
        }),
      );
    } catch (error) {
      showFailure(error);
    }
  }

  return {
    async block(person) {
      const confirmed = await confirm({
        title: t('block.question', { name: person.displayName }),
        message: t('block.effect'),
        confirmLabel: t('block.action'),
        danger: true,
      });
      if (confirmed) await change(person, true);
    },
    unblock: person => change(person, false),
  };
}
