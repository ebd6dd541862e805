// A phone has no address bar: its links arrive whole, fragment included.
export const currentFragment = (): string => '';

export function dropFragment(): void {}
