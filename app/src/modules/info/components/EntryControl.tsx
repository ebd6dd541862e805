import type { ReactElement } from 'react';
import { Icon, Tappable, Text, type IconName } from '~/common/ui';
import { defineStyles, radius, space } from '~/styles';

interface Props {
  icon: IconName;
  text: string;
  prominent?: boolean;
  disabled?: boolean;
  onPress: () => void;
  'aria-label'?: string;
  'aria-expanded'?: boolean;
}

/** What can be done with an entry: show its code, call its number, open its file. */
export function EntryControl({
  icon,
  text,
  prominent,
  ...control
}: Props): ReactElement {
  const styles = useStyles();
  const ink = control.disabled ? 'muted' : 'accent';
  return (
    <Tappable {...control} feedback="dim" style={styles.box}>
      <Icon name={icon} size={20} color={ink} />
      <Text
        variant={prominent ? 'subheading' : 'body'}
        color={prominent ? 'text' : ink}
        style={styles.text}>
        {text}
      </Text>
    </Tappable>
  );
}

const useStyles = defineStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.small,
    backgroundColor: colors.inset,
  },
  text: { flex: 1 },
}));
