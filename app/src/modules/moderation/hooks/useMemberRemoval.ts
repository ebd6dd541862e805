import type { Member } from '@doorstep/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText, useSheets } from '~/common/ui';
import { useServices } from '~/services';
import { useAdminAction } from './useAdminAction';

export interface RemovalResult {
  removed: Member[];
  kept: Member[];
  /** Why the rest were kept. */
  reason: string | null;
}

interface MemberRemoval {
  /** Asks first. */
  remove(members: Member[]): Promise<void>;
  isRunning: boolean;
  result: RemovalResult | null;
  dismissResult(): void;
}

export function useMemberRemoval(
  communityId: string,
  onRemoved: (member: Member) => void,
): MemberRemoval {
  const { t } = useTranslation('moderation');
  const { api } = useServices();
  const { confirm } = useSheets();
  const { run, isRunning } = useAdminAction(communityId);
  const [result, setResult] = useState<RemovalResult | null>(null);

  async function removeInTurn(members: Member[]): Promise<void> {
    let done = 0;
    let reason: string | null = null;
    try {
      for (const member of members) {
        await api.call('removeMember', {
          params: { communityId, userId: member.userId },
        });
        done++;
        onRemoved(member);
      }
    } catch (error) {
      reason = errorText(error);
    }
    setResult({
      removed: members.slice(0, done),
      kept: members.slice(done),
      reason,
    });
  }

  async function remove(members: Member[]): Promise<void> {
    const names = members.map(member => member.displayName).join(', ');
    const isOne = members.length === 1;
    const isSure = await confirm({
      title: isOne
        ? t('members.removeQuestion', { name: names })
        : t('members.removeSeveralQuestion', { number: members.length }),
      message: isOne
        ? t('members.removeMessage')
        : `${names}\n\n${t('members.removeMessage')}`,
      confirmLabel: t('members.remove'),
      danger: true,
    });
    if (isSure) run(() => removeInTurn(members));
  }

  return { remove, isRunning, result, dismissResult: () => setResult(null) };
}
