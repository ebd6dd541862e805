const light = {
  page: '#FFFFFF',
  raised: '#FAFAFA',
  inset: '#F7F7F7',
  text: '#43434D',
  muted: '#6B6B75',
  border: '#D3DBE3',
  band: '#D5D5D6',
  accent: '#1570B8',
  onAccent: '#FFFFFF',
  accentWash: '#F0F7FD',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  dangerWash: '#FDF3F2',
  success: '#1B7340',
  successWash: '#F0F9F3',
  warning: '#845400',
  warningWash: '#FFF8E5',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: '#010101',
  raised: '#080808',
  inset: '#1E1E1E',
  text: '#F2F2F2',
  muted: '#B9BBC0',
  border: '#53565A',
  band: '#3F4B56',
  accent: '#FFD048',
  onAccent: '#1A1A1A',
  accentWash: '#262009',
  danger: '#FD8B7C',
  onDanger: '#1A1A1A',
  dangerWash: '#2E1411',
  success: '#7BD69B',
  successWash: '#0E2416',
  warning: '#FFC078',
  warningWash: '#2A1C0A',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const palettes = { light, dark };
