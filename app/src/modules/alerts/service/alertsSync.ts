import { limits, type AlertInput, type AlertStatus } from '@doorstep/contract';
import { defineOutboxKind, refreshQueries, type SyncModule } from '~/services';
import { alertKeys, storeAlert } from './alertCache';

export interface UnsentAlert extends AlertInput {
  communityId: string;
  /** By this device's clock, and only ever compared with that clock. */
  writtenAt: number;
}

interface AlertChange {
  alertId: string;
  status: AlertStatus;
  note?: string | null;
}

function secondsSince(writtenAt: number): number {
  const seconds = Math.round((Date.now() - writtenAt) / 1000);
  return Math.min(Math.max(seconds, 0), limits.alertWaitSeconds);
}

export const attachAlertPhoto = defineOutboxKind<{ alertId: string }>({
  name: 'alerts.photo',
  summary: ({ alertId }) => ({ path: `/alerts/${alertId}` }),
  repeatable: true,
  async send({ payload, uploaded }, { api, queryClient }) {
    if (!uploaded) return;
    storeAlert(
      queryClient,
      await api.call('attachAlertPhoto', {
        params: payload,
        body: { photoUrl: uploaded.url },
      }),
    );
  },
});

export const raiseAlert = defineOutboxKind<UnsentAlert, { alertId: string }>({
  name: 'alerts.raise',
  summary: ({ communityId, description }) => ({
    communityId,
    typed: [description],
    path: '/alerts',
  }),
  urgent: true,
  attachmentFollowsAs: attachAlertPhoto,
  async send(
    { clientId, payload: { communityId, writtenAt, ...input } },
    { api, queryClient },
  ) {
    const alert = await api.call('raiseAlert', {
      params: { communityId },
      body: { ...input, clientId, waitedSeconds: secondsSince(writtenAt) },
    });
    storeAlert(queryClient, alert);
    return { alertId: alert.id };
  },
});

export const changeAlert = defineOutboxKind<AlertChange>({
  name: 'alerts.change',
  summary: ({ alertId, note }) => ({
    typed: [note],
    path: `/alerts/${alertId}`,
  }),
  lane: ({ alertId }) => `alert:${alertId}`,
  repeatable: true,
  async send({ payload: { alertId, ...body } }, { api, queryClient }) {
    storeAlert(
      queryClient,
      await api.call('updateAlert', { params: { alertId }, body }),
    );
  },
});

export const alertsSync: SyncModule = {
  outbox: [raiseAlert, attachAlertPhoto, changeAlert],
  frames: {
    alert({ alert }, { queryClient }) {
      storeAlert(queryClient, alert);
      void refreshQueries(queryClient, alertKeys.counts());
    },
    // A change of role changes which alerts may be seen.
    changed({ topic, communityId }, { queryClient }) {
      if (topic !== 'communities' || !communityId) return;
      void refreshQueries(queryClient, alertKeys.lists(communityId));
      void refreshQueries(queryClient, alertKeys.details());
      void refreshQueries(queryClient, alertKeys.counts());
    },
  },
};
