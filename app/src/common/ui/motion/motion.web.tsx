import {
  useEffect,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

type Parts = typeof import('./animatedParts');

const settleMs = 2500;
let loaded: Parts | null = null;

async function loadParts(): Promise<Parts> {
  return (loaded = await import('./animatedParts'));
}

/** Not `lazy`, which holds its first showing back and never recovers from a failed download. */
function useParts(onFailure: () => void): Parts | null {
  const [parts, setParts] = useState(loaded);
  useEffect(() => {
    if (!parts) loadParts().then(setParts, onFailure);
  }, [parts, onFailure]);
  return parts;
}

export function Sheet(
  props: ComponentProps<Parts['Sheet']>,
): ReactElement | null {
  const parts = useParts(props.onClose);
  return parts && <parts.Sheet {...props} />;
}

export function PhotoViewer(
  props: ComponentProps<Parts['PhotoViewer']>,
): ReactElement | null {
  const parts = useParts(props.onClose);
  return parts && <parts.PhotoViewer {...props} />;
}

/** A browser's gestures need no root. This fetches their code once the first screen is up. */
export function GestureRoot({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  useEffect(() => {
    const timer = setTimeout(() => loadParts().catch(() => {}), settleMs);
    return () => clearTimeout(timer);
  }, []);
  return <View style={styles.fill}>{children}</View>;
}

export function useReducedMotion(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
