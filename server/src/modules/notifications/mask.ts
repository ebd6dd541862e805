import { limits, shorten } from '@doorstep/contract';

export interface CodeMask {
  /** The whole text, without the community's access codes. */
  hide(text: string): string;
  /** The same on one line, and cut short only after masking. */
  preview(text: string, max?: number): string;
}

const DOTS = '••••';
const SHORTEST_CODE = 3;
const LONGEST_CODE = 64;
/** No preview is longer, and a pattern has a size limit. */
const LONGEST_MATCH = 1000;

function looksLikeCode(word: string): boolean {
  return word.length >= SHORTEST_CODE && /\p{N}/u.test(word);
}

/** "Gate (45-21B)." holds the codes "45-21B" and "21B". */
function secretsIn(body: string): string[] {
  const spaced = body.match(/[\p{L}\p{N}#*](?:\S*[\p{L}\p{N}#*])?/gu) ?? [];
  const plain = body.match(/[\p{L}\p{N}]+/gu) ?? [];
  return [body, ...[...spaced, ...plain].filter(looksLikeCode)];
}

function patternFor(secret: string): string {
  const literal = [...secret]
    .slice(0, LONGEST_MATCH)
    .join('')
    .replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&')
    .replace(/\s+/g, '\\s+');
  // An entry such as "A" or "rose" must not blot out part of every other word.
  return looksLikeCode(secret) || secret.length > LONGEST_MATCH
    ? literal
    : `(?<![\\p{Script=Latin}\\p{N}])${literal}(?![\\p{Script=Latin}\\p{N}])`;
}

function isShortCode(secret: string): boolean {
  return (
    secret.length <= LONGEST_CODE && looksLikeCode(secret) && !/\s/.test(secret)
  );
}

// A list of lockers holds thousands of codes. As one pattern they would take
// seconds to compile, so they are looked up by their lengths instead.
function codeHider(secrets: string[]): (word: string) => string {
  const codes = new Set(secrets.map(secret => secret.toUpperCase()));
  const lengths = [...new Set(secrets.map(secret => secret.length))];
  return word => {
    if (!looksLikeCode(word)) return word;
    let shown = '';
    for (let at = 0; at < word.length;) {
      const found = lengths.find(length =>
        codes.has(word.slice(at, at + length).toUpperCase()),
      );
      shown += found ? DOTS : word[at];
      at += found ?? 1;
    }
    return shown;
  };
}

/** `bodies` are the free texts of the Access codes section. */
export function createMask(bodies: string[]): CodeMask {
  const secrets = [
    ...new Set(bodies.flatMap(body => secretsIn(body.normalize().trim()))),
  ]
    .filter(secret => secret !== '')
    .sort((one, other) => other.length - one.length);
  const phrases = secrets.filter(secret => !isShortCode(secret));
  const pattern = new RegExp(
    phrases.map(patternFor).join('|') || '(?!)',
    'giu',
  );
  const hideCodes = codeHider(secrets.filter(isShortCode));

  function hide(text: string): string {
    if (secrets.length === 0) return text;
    const rest = text.normalize().replace(pattern, DOTS);
    // Most texts hold no digit, and so no code.
    return looksLikeCode(rest) ? rest.replace(/\S+/g, hideCodes) : rest;
  }
  return {
    hide,
    preview: (text, max = limits.preview) =>
      shorten(
        hide(text)
          .replace(/\s{2,}|[^\S ]/g, ' ')
          .trim(),
        max,
      ),
  };
}
