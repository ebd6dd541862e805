import type { ReactElement, ReactNode } from 'react';
import { GestureRoot } from './motion/motion';
import { SheetHost } from './overlays/Sheets';
import { ToastHost } from './overlays/Toasts';

/** What the kit needs above it, inside the safe area's provider: gestures, toasts and sheets. */
export function KitRoot({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureRoot>
      <ToastHost>
        <SheetHost>{children}</SheetHost>
      </ToastHost>
    </GestureRoot>
  );
}
