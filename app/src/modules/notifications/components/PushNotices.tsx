import type { NotificationKind, PushNotification } from '@doorstep/contract';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useToast, type IconName } from '~/common/ui';
import { useServices } from '~/services';
import { isOnScreen } from '../hooks/useQuietAbout';
import { AlertNotice } from './AlertNotice';

const icons: Record<NotificationKind, IconName> = {
  help_request: 'volunteer-activism',
  help_reply: 'reply',
  help_thanks: 'favorite',
  help_still_needed: 'help-outline',
  message: 'chat-bubble',
  news: 'campaign',
  alert: 'warning',
  alert_status: 'warning',
  report: 'outlined-flag',
};

interface Props {
  /** Opens a notification's path, in its community. */
  onOpen: (path: string) => void;
}

/** Shows pushes inside the app. Most pass by themselves; an alert waits for a tap. */
export function PushNotices({ onOpen }: Props): ReactElement | null {
  const { push, device } = useServices();
  const toast = useToast();
  const [alerts, setAlerts] = useState<PushNotification[]>([]);

  function putAway({ targetId }: PushNotification): void {
    setAlerts(shown => shown.filter(alert => alert.targetId !== targetId));
  }

  function open(notification: PushNotification): void {
    putAway(notification);
    onOpen(notification.path);
  }

  const onSystemTap = useEffectEvent(open);
  const onReceive = useEffectEvent((notification: PushNotification) => {
    const { kind, targetId, title, body } = notification;
    if (isOnScreen(targetId)) return;
    if (kind === 'alert') {
      setAlerts(shown => [
        notification,
        ...shown.filter(alert => alert.targetId !== targetId),
      ]);
    } else if (alerts.some(alert => alert.targetId === targetId)) {
      // An alert that has been dealt with must not go on looking new.
      setAlerts(shown =>
        shown.map(alert =>
          alert.targetId === targetId ? notification : alert,
        ),
      );
    } else if (device.isInForeground.get()) {
      toast(body, {
        title,
        icon: icons[kind],
        onPress: () => open(notification),
      });
    }
  });

  useEffect(
    () => push.onReceive(notification => onReceive(notification)),
    [push],
  );
  useEffect(
    () => push.onOpen(notification => onSystemTap(notification)),
    [push],
  );

  const [latest] = alerts;
  if (!latest) return null;
  return (
    <AlertNotice
      key={latest.id}
      alert={latest}
      others={alerts.length - 1}
      onOpen={() => open(latest)}
      onDismiss={() => putAway(latest)}
    />
  );
}
