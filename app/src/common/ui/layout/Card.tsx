import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '~/styles';
import { Tappable } from '../buttons/Tappable';
import { Divider } from './Divider';

interface Props {
  /** An AuthorLine. */
  author?: ReactNode;
  /** A control at the top right, such as a menu button. */
  action?: ReactNode;
  /** Controls under the content. They stay outside the card's own target. */
  footer?: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
  children: ReactNode;
}

/** Edge to edge, author first, with the band below. */
export function Card({
  author,
  action,
  footer,
  children,
  ...control
}: Props): ReactElement {
  const Frame = control.onPress ? Tappable : View;
  return (
    <View>
      <Frame {...control} style={styles.content}>
        {author ? (
          <View style={[styles.author, Boolean(action) && styles.besideAction]}>
            {author}
          </View>
        ) : null}
        {children}
      </Frame>
      {action ? <View style={styles.action}>{action}</View> : null}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <Divider band />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: size.gutter, gap: space.s },
  author: { marginBottom: space.xs },
  besideAction: { marginRight: size.target - space.s },
  action: { position: 'absolute', top: 14, right: space.xs },
  footer: {
    paddingHorizontal: size.gutter,
    paddingBottom: size.gutter,
    gap: space.s,
  },
});
