import { limits, shorten } from '@doorstep/contract';

export interface CodeMask {
  /** The whole text, without the community's access codes. */
  hide(text: string): string;
  /** The same on one line, and cut short only after masking. */
  preview(text: string, max?: number): string;
}

const DOTS = '••••';
const SHORTEST_CODE = 3;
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

/** `bodies` are the free texts of the Access codes section. */
export function createMask(bodies: string[]): CodeMask {
  const secrets = [
    ...new Set(bodies.flatMap(body => secretsIn(body.normalize().trim()))),
  ]
    .filter(secret => secret !== '')
    .sort((one, other) => other.length - one.length);
  const pattern =
    secrets.length > 0 && new RegExp(secrets.map(patternFor).join('|'), 'giu');

  const hide = (text: string): string =>
    pattern ? text.normalize().replace(pattern, DOTS) : text;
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
