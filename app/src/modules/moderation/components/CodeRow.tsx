import type { Community, InviteCode } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Divider,
  Inline,
  Stack,
  Text,
  useSheets,
  useToast,
} from '~/common/ui';
import { useAttempt } from '~/common/useAttempt';
import { useCopyText } from '~/common/useCopyText';
import { useDates } from '~/i18n';
import { useServices } from '~/services';
import { useAdminAction } from '../hooks/useAdminAction';
import { shareText } from '../service/shareText';
import { codeState } from '../utils/codeState';

export function CodeRow({
  invite,
  community,
}: {
  invite: InviteCode;
  community: Community;
}): ReactElement {
  const { t } = useTranslation('moderation');
  const { api, clock } = useServices();
  const { confirm } = useSheets();
  const toast = useToast();
  const dates = useDates();
  const action = useAdminAction(community.id);
  const { code } = invite;
  const state = codeState(invite, clock.now());
  const isValid = state === 'valid';
  const date = dates.dateTime(invite.expiresAt);

  const copy = useCopyText();
  const share = useAttempt(async () => {
    const link = api.urlOf(`/join#code=${code}`);
    const result = await shareText(
      t('codes.invitation', { community: community.name, code, link }),
    );
    if (result === 'copied') toast(t('codes.invitationCopied'));
  });

  async function revoke(): Promise<void> {
    const question = {
      title: t('codes.revokeQuestion', { code }),
      message: t('codes.revokeMessage'),
      confirmLabel: t('codes.revoke'),
      danger: true,
    };
    if (await confirm(question))
      action.run(() =>
        api.call('revokeInvite', {
          params: { communityId: community.id, code },
        }),
      );
  }

  return (
    <>
      <Stack padded gap="s" role="group" aria-label={code}>
        <Inline>
          <Text
            variant="title"
            color={isValid ? 'text' : 'muted'}
            selectable
            style={styles.code}>
            {code}
          </Text>
          <Badge
            tone={isValid ? 'success' : 'neutral'}
            label={t(`codes.state.${state}`)}
          />
        </Inline>
        <Text variant="small" color="muted">
          {[
            t('codes.usage', { uses: invite.uses, maxUses: invite.maxUses }),
            isValid && t('codes.expires', { date }),
            state === 'expired' && t('codes.expired', { date }),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {isValid && (
          <Inline>
            <Button
              compact
              variant="outlined"
              icon="share"
              label={t('codes.share')}
              aria-label={t('codes.shareCode', { code })}
              onPress={share.run}
            />
            <Button
              compact
              variant="outlined"
              tone="neutral"
              label={t('codes.copy')}
              aria-label={t('codes.copyCode', { code })}
              onPress={() => void copy(code)}
            />
            <Button
              compact
              variant="outlined"
              tone="danger"
              label={t('codes.revoke')}
              aria-label={t('codes.revokeCode', { code })}
              busy={action.isRunning}
              onPress={() => void revoke()}
            />
          </Inline>
        )}
      </Stack>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2, flexShrink: 1 } });
