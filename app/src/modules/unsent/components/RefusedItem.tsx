import { useLinkTo } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Divider,
  Inline,
  OutboxNotice,
  Stack,
  Text,
} from '~/common/ui';
import { useCopyText } from '~/common/useCopyText';
import { useDates } from '~/i18n';
import { useServices, useSession, type OutboxItem } from '~/services';

export function RefusedItem({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation(['unsent', 'common']);
  const dates = useDates();
  const copy = useCopyText();
  const linkTo = useLinkTo();
  const { memberships, active } = useSession();
  const { communityId, typed = [], path } = useServices().summarise(item);
  const text = typed.filter(Boolean).join('\n');
  const community = memberships.find(
    each => each.community.id === communityId,
  )?.community;
  const canOpen = path && (communityId ? community : active);
  const titles: Record<string, string | undefined> = t('kinds', {
    returnObjects: true,
  });

  function open(): void {
    const joint = path?.includes('?') ? '&' : '?';
    linkTo(`${path}${community ? `${joint}community=${community.id}` : ''}`);
  }

  return (
    <>
      <Stack padded gap="s">
        <Stack gap="xs">
          <Text variant="bodyStrong" heading={2}>
            {titles[item.kind.replace('.', '-')]}
          </Text>
          <Text variant="small" color="muted">
            {[community?.name, dates.recent(item.createdAt)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Stack>
        {text ? <Text numberOfLines={12}>{text}</Text> : null}
        {communityId && !community ? (
          <Text variant="small">{t('noLongerMember')}</Text>
        ) : null}
        <OutboxNotice item={item} />
        <Inline>
          {canOpen ? (
            <Button
              compact
              variant="outlined"
              tone="neutral"
              label={t('open')}
              onPress={open}
            />
          ) : null}
          {text ? (
            <Button
              compact
              variant="outlined"
              tone="neutral"
              icon="content-copy"
              label={t('copy')}
              onPress={() => void copy(text)}
            />
          ) : null}
        </Inline>
      </Stack>
      <Divider band />
    </>
  );
}
