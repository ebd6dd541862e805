import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  StyleSheet,
  useColorScheme,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { palettes, type ColorName, type Colors } from './colors';

type Scheme = keyof typeof palettes;

const SchemeContext = createContext<Scheme>('light');

/** One subscription for the whole app: `useColorScheme` would make one for every piece of text. */
export function SystemScheme({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export function useScheme(): Scheme {
  return useContext(SchemeContext);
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

/** Each colour as a style for text. A browser resolves a sheet's style once, and an inline one at each render. */
export const useInks = defineStyles(
  colors =>
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [name, { color }]),
    ) as Record<ColorName, TextStyle>,
);

/** Builds a style once for each value that it is asked for. */
export function defineStyleFor<Value, Style extends ViewStyle | TextStyle>(
  build: (value: Value) => Style,
): (value: Value) => Style {
  const styles = new Map<Value, Style>();
  return value => {
    const style =
      styles.get(value) ?? StyleSheet.create({ style: build(value) }).style;
    styles.set(value, style);
    return style;
  };
}
