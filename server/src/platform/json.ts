import { Refusal } from './refusal';

/** No input of the contract comes near this many values. */
const MOST_VALUES = 2000;

function hasTooManyValues(json: string): boolean {
  let values = 0;
  let inText = false;
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (character === '\\') at++;
    else if (character === '"') inText = !inText;
    else if (
      !inText &&
      (character === ',' || character === '[' || character === '{')
    ) {
      if (++values > MOST_VALUES) return true;
    }
  }
  return false;
}

/** Reads a caller's JSON. Four megabytes of brackets would take most of a second, and far more memory. */
export function parseCallersJson(json: string): unknown {
  if (json.length > MOST_VALUES && hasTooManyValues(json))
    throw new Refusal('too_large');
  try {
    return JSON.parse(json);
  } catch {
    throw new Refusal('malformed');
  }
}
