const FIRST_DELAY_MS = 500;
const LONGEST_DELAY_MS = 15_000;

/** Jittered, so that a building's phones do not all return in the same instant. */
export function backoffMs(failures: number, random: () => number): number {
  const ceiling = Math.min(
    LONGEST_DELAY_MS,
    FIRST_DELAY_MS * 2 ** (failures - 1),
  );
  return ceiling * (0.5 + random() / 2);
}
