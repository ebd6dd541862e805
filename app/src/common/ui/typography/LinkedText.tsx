import { useMemo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { useInks, type ColorName } from '~/styles';
import { findLinks } from './findLinks';
import { linkProps } from './linkProps';
import { Text, type TextProps } from './Text';
import { unbroken } from './unbroken';

interface Props extends Omit<TextProps, 'children'> {
  children: string;
  linkColor?: ColorName;
}

/** A neighbour's text, with its addresses and phone numbers ready to tap. */
export function LinkedText({
  children,
  linkColor = 'accent',
  ...props
}: Props): ReactElement {
  const ink = useInks()[linkColor];
  const parts = useMemo(() => findLinks(children), [children]);
  return (
    <Text {...props}>
      {parts.map(({ text, href }, index) =>
        href ? (
          <NativeText
            key={index}
            style={[styles.link, ink]}
            {...linkProps(href)}>
            {unbroken(text)}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
