import { find } from 'linkifyjs';

export interface TextPart {
  text: string;
  href?: string;
}

const openable = /^(https?|mailto|tel):/i;
// Every address has one of these before its end. Most texts have none, and are spared the search.
const addressLike = /[.:@]\S/;
// Starts as a number does (+33…, 06…, (555)…), which keeps dates and door codes out.
const phoneLike = /(^|[^\w+])((?:\+|0|\(\d)[\d .()-]{7,20}\d)(?!\w)/g;
const dateLike = /^\d\d[.-]\d\d[.-]\d{4}\b/;

function splitPhones(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let position = 0;
  for (const match of text.matchAll(phoneLike)) {
    const [, before = '', phone = ''] = match;
    const dialled = phone.replace(/\(0\)|[^\d+]/g, '');
    if (dialled.length < 9 || dialled.length > 16 || dateLike.test(phone))
      continue;
    const start = match.index + before.length;
    parts.push(
      { text: text.slice(position, start) },
      { text: phone, href: `tel:${dialled}` },
    );
    position = start + phone.length;
  }
  return [...parts, { text: text.slice(position) }];
}

/** Cuts text into plain parts and web addresses, e-mail addresses and phone numbers. */
export function findLinks(text: string): TextPart[] {
  const parts: TextPart[] = [];
  let position = 0;
  const links = addressLike.test(text)
    ? find(text, { defaultProtocol: 'https' })
    : [];
  for (const link of links) {
    if (!openable.test(link.href)) continue;
    parts.push(...splitPhones(text.slice(position, link.start)), {
      text: link.value,
      href: link.href,
    });
    position = link.end;
  }
  return [...parts, ...splitPhones(text.slice(position))].filter(
    part => part.text,
  );
}
