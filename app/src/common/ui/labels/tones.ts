import type { ColorName } from '~/styles';

export const tones = {
  neutral: { ink: 'muted', wash: 'inset' },
  accent: { ink: 'accent', wash: 'accentWash' },
  success: { ink: 'success', wash: 'successWash' },
  warning: { ink: 'warning', wash: 'warningWash' },
  danger: { ink: 'danger', wash: 'dangerWash' },
} satisfies Record<string, { ink: ColorName; wash: ColorName }>;

export type Tone = keyof typeof tones;
