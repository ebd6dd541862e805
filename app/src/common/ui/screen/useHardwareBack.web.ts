/** A browser's Back follows its history. */
export function useHardwareBack(_onBack: (() => void) | undefined): void {
  return;
}
