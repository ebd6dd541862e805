import type { DirectoryEntry } from '@doorstep/contract';
import { searchTest, searchWordsOf } from '@doorstep/contract/fold';

/** Folds the entries once, and gives a search that matches as the server's does. */
export function indexEntries(
  entries: DirectoryEntry[],
): (typed: string) => DirectoryEntry[] {
  const indexed = entries.map(entry => ({
    entry,
    words: searchWordsOf([entry.displayName, entry.unitLabel, ...entry.skills]),
  }));
  return typed => {
    const matches = searchTest(typed);
    return indexed
      .filter(({ words }) => matches(words))
      .map(({ entry }) => entry);
  };
}
