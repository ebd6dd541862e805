import type { TextProps } from 'react-native';

/** A real anchor, which a keyboard can reach and a menu can copy. */
export function linkProps(
  href: string,
): TextProps & { href: string; hrefAttrs: object } {
  return {
    role: 'link',
    href,
    hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' },
  };
}
