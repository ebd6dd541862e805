import { useCallback, useEffect, useRef } from 'react';

const glanceMs = 150;

/** Gives a trigger that runs `look` a moment later, once however often it is pulled. */
export function useGlance(look: () => void): () => void {
  const latest = useRef(look);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    latest.current = look;
  });
  useEffect(
    () => () => {
      clearTimeout(timer.current);
      timer.current = undefined;
    },
    [],
  );
  return useCallback(() => {
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      latest.current();
    }, glanceMs);
  }, []);
}
