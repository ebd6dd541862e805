import { foldKey } from '@doorstep/contract/fold';

/** A cell that cannot be read; the importer adds its row and column. */
export class CellError extends Error {}

export type CellReader = (cell: string) => unknown;

/** Reads the words that people use for each value, in any letter case. */
function oneOf(
  expected: string,
  meanings: [value: unknown, words: string][],
): CellReader {
  const byWord = new Map(
    meanings.flatMap(([value, words]) =>
      words.split(' ').map(word => [word, value]),
    ),
  );
  return cell => {
    // Folding would make a 1 of "-1".
    const value = byWord.get(/\d/.test(cell) ? cell : foldKey(cell));
    if (value === undefined)
      throw new CellError(`“${cell}” is not one of: ${expected}.`);
    return value;
  };
}

const yes = 'yes y true t 1 x oui vrai';
const no = 'no n false f 0 non faux';

export const readFlag = oneOf('yes, no', [
  [true, yes],
  [false, no],
]);

export const readPaid = oneOf('yes, no', [
  [true, `${yes} paid payant`],
  [false, `${no} free gratuit`],
]);

export const readScope = oneOf('city, neighbourhood', [
  ['city', 'city ville'],
  ['neighbourhood', 'neighbourhood neighborhood quartier'],
]);

export const readKind = oneOf('news, event, association, shop', [
  ['news', 'news actualite'],
  ['event', 'event evenement'],
  ['association', 'association'],
  ['shop', 'shop commerce'],
]);
