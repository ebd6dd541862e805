import type { ReportCase, ReportOutcome } from '@doorstep/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AuthorLine,
  Badge,
  Button,
  Card,
  Inline,
  Photo,
  Stack,
  Text,
  usePersonName,
  useSheets,
} from '~/common/ui';
import { useDates } from '~/i18n';
import { useServices } from '~/services';
import { defineStyles, radius, space } from '~/styles';
import { useAdminAction } from '../hooks/useAdminAction';
import { MessageButtons } from './MessageButtons';

export function ReportCard({
  report,
  communityId,
}: {
  report: ReportCase;
  communityId: string;
}): ReactElement {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const { api } = useServices();
  const { confirm } = useSheets();
  const dates = useDates();
  const nameOf = usePersonName();
  const { run, isRunning } = useAdminAction(communityId);
  const { snapshot, outcome } = report;

  function decide(decision: ReportOutcome): void {
    run(() =>
      api.call('handleReport', {
        params: { reportId: report.id },
        body: { outcome: decision },
      }),
    );
  }

  async function hide(): Promise<void> {
    const question = {
      title: t('reports.hideQuestion'),
      message: t('reports.hideMessage'),
      confirmLabel: t('reports.hide'),
      danger: true,
    };
    if (await confirm(question)) decide('hidden');
  }

  return (
    <Card
      author={
        snapshot.author && (
          <AuthorLine
            name={nameOf(snapshot.author)}
            photoUrl={snapshot.author.photoUrl}

            detail={t(`reports.target.${report.targetType}`)}
          />
        )
      }
      footer={
        outcome ? (
          <Badge
            tone={outcome === 'hidden' ? 'danger' : 'neutral'}
            label={t(`reports.outcome.${outcome}`)}
          />
        ) : (
          <Inline>
            <Button
              compact
              variant="outlined"
              tone="danger"
              icon="visibility-off"
              label={t('reports.hide')}
              disabled={isRunning}
              onPress={() => void hide()}
            />
            <Button
              compact
              variant="outlined"
              tone="neutral"
              label={t('reports.dismiss')}
              disabled={isRunning}
              onPress={() => decide('dismissed')}
            />
          </Inline>
        )
      }>
      {snapshot.title ? (
        <Text variant="subheading">{snapshot.title}</Text>
      ) : null}
      {snapshot.text ? <Text>{snapshot.text}</Text> : null}
      {snapshot.photoUrl ? (
        <Photo
          url={snapshot.photoUrl}
          label={t('reports.photo')}
          style={styles.photo}
        />
      ) : null}
      <Stack gap="xs" style={styles.reason}>
        <Text variant="captionStrong" color="muted">
          {t('reports.reportedBy', {
            name: nameOf(report.reporter),
            date: dates.recent(report.createdAt),
          })}
        </Text>
        <Text>{report.reason}</Text>
      </Stack>
      <MessageButtons
        communityId={communityId}
        people={[report.reporter, snapshot.author]}
      />
    </Card>
  );
}

const useStyles = defineStyles(colors => ({
  photo: { width: 160 },
  reason: {
    marginTop: space.xs,
    padding: space.m,
    borderRadius: radius.small,
    backgroundColor: colors.inset,
  },
}));
