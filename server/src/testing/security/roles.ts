/** Everyone who could knock, as one building sees them. */
export const roles = [
  'signedOut',
  'editor',
  /** Signed in, with no community. */
  'outsider',
  /** The referent of a building in another city. */
  'foreignReferent',
  /** A referent until they were removed. */
  'removed',
  /** The same person, reaching for what they wrote themself. */
  'removedAuthor',
  /** A member whom the author has blocked. */
  'blocked',
  'member',
  /** A member who is out of the directory, and has a thread with each author. */
  'hidden',
  'author',
  'referent',
] as const;
export type Role = (typeof roles)[number];

export const neighbours: Role[] = ['blocked', 'member', 'hidden'];
export const members: Role[] = [...neighbours, 'author', 'referent'];
export const former: Role[] = ['removed', 'removedAuthor'];
const strangers: Role[] = ['outsider', 'foreignReferent'];
export const accounts: Role[] = [...strangers, ...former, ...members];

export function except(group: readonly Role[], ...left: Role[]): Role[] {
  return group.filter(role => !left.includes(role));
}
