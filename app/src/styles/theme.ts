import { useSyncExternalStore } from 'react';
import { Appearance, StyleSheet } from 'react-native';
import { palettes, type Colors } from './colors';

type Scheme = keyof typeof palettes;

const systemScheme = (): Scheme =>
  Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';

// One subscription for the whole app: useColorScheme would make one for every piece of text.
let currentScheme = systemScheme();
const watchers = new Set<() => void>();
Appearance.addChangeListener(() => {
  currentScheme = systemScheme();
  watchers.forEach(notify => notify());
});

function watchScheme(notify: () => void): () => void {
  watchers.add(notify);
  return () => watchers.delete(notify);
}

export function useScheme(): Scheme {
  return useSyncExternalStore(watchScheme, () => currentScheme);
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Builds a style sheet once per colour scheme, and gives the hook that picks the current one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  };
}
