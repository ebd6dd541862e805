import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

export interface SheetLayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A plain view rather than a Modal: iOS cannot open the camera while a Modal is closing. */
export function SheetLayer({
  label,
  onClose,
  children,
}: SheetLayerProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [onClose]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
