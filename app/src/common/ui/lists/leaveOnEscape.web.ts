/** Tab visits every row, and a list may have thousands. Escape moves the focus to what comes after it. */
export function leaveOnEscape({ key, target }: KeyboardEvent): void {
  if (key !== 'Escape' || !(target instanceof Element)) return;
  const list = target.closest('[data-row]')?.parentElement;
  if (!list) return;
  const controls = [
    ...document.querySelectorAll<HTMLElement>(
      ':is(a[href], button, input, textarea, [tabindex="0"]):not(:disabled)',
    ),
  ].filter(
    control =>
      !list.contains(control) &&
      control.getClientRects().length > 0 &&
      getComputedStyle(control).visibility === 'visible',
  );
  const next = controls.find(
    control =>
      list.compareDocumentPosition(control) & Node.DOCUMENT_POSITION_FOLLOWING,
  );
  (next ?? controls[0])?.focus();
}
