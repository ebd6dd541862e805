import type { AlertCategory, AlertStatus } from '@doorstep/contract';
import type { IconName, Tone } from '~/common/ui';

export const categoryIcons: Record<AlertCategory, IconName> = {
  water_leak: 'water-drop',
  fire_smoke: 'local-fire-department',
  security: 'shield',
  lift: 'elevator',
  other: 'warning-amber',
};

export const statusTones: Record<AlertStatus, Tone> = {
  active: 'danger',
  acknowledged: 'warning',
  resolved: 'success',
};
