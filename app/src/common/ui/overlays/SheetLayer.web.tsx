import { useEffect, type ReactElement } from 'react';
import { Modal } from 'react-native';
import type { SheetLayerProps } from './SheetLayer';

/** The browser's Modal holds the keyboard's focus, gives it back, and closes on Escape. */
export function SheetLayer({
  label,
  onClose,
  children,
}: SheetLayerProps): ReactElement {
  useEffect(() => {
    window.addEventListener('popstate', onClose);
    return () => window.removeEventListener('popstate', onClose);
  }, [onClose]);

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
