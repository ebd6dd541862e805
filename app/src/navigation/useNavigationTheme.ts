import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { palettes, useScheme } from '~/styles';

export function useNavigationTheme(): Theme {
  const scheme = useScheme();
  return useMemo(() => {
    const { accent, page, text, border, danger } = palettes[scheme];
    return {
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: accent,
        background: page,
        card: page,
        text,
        border,
        notification: danger,
      },
    };
  }, [scheme]);
}
