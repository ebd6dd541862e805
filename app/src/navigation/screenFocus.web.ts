import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

const isShown = (element: HTMLElement): boolean =>
  element.isConnected && !element.closest('[aria-hidden=true]');

const listSettlesMs = 250;

/** A browser leaves a control where it is if a sliver of it shows, and a list shifts as it measures the rows that Tab brought near. */
function showWhole({ key, target }: KeyboardEvent): void {
  if (key !== 'Tab' || !(target instanceof Element)) return;
  const show = (): void => {
    if (document.activeElement !== target) return;
    target.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  };
  show();
  const again = setTimeout(show, listSettlesMs);
  addEventListener('keydown', () => clearTimeout(again), {
    capture: true,
    once: true,
  });
}

/** Gives a screen the focus when it comes to the front: where it last was, or else on the title. */
export function useScreenFocus(isInFront: boolean): RefObject<View | null> {
  const view = useRef<View>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    const screen: unknown = view.current;
    if (!isInFront || !(screen instanceof HTMLElement)) return;

    const remember = ({ target }: FocusEvent): void => {
      if (target instanceof HTMLElement) lastFocused.current = target;
    };
    const place = (): void => {
      if (screen.contains(document.activeElement)) return;
      if (document.querySelector('[aria-modal=true]')) return;
      const target = [
        lastFocused.current,
        ...screen.querySelectorAll('h1'),
      ].find(element => element && isShown(element));
      if (target?.matches('h1')) target.tabIndex = -1;
      target?.focus({ preventScroll: true });
    };

    // Until the person acts, a sheet may still be closing, or a loading screen be replaced.
    const changes = new MutationObserver(place);
    const stopPlacing = (): void => changes.disconnect();
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    changes.observe(document.body, { childList: true, subtree: true });
    document.addEventListener('keydown', stopPlacing, options);
    document.addEventListener('pointerdown', stopPlacing, options);
    screen.addEventListener('focusin', remember, options);
    screen.addEventListener('keyup', showWhole, options);
    place();
    return () => {
      stopPlacing();
      listening.abort();
    };
  }, [isInFront]);

  return view;
}
