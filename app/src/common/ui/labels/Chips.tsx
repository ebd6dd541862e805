import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { defineStyles, radius, size, space } from '~/styles';
import { Tappable } from '../buttons/Tappable';
import { Text } from '../typography/Text';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of filters, of which one is on. */
export function Chips<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map(option => {
          const chosen = option.value === value;
          return (
            <Tappable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              feedback="dim"
              onPress={() => onChange(option.value)}
              style={styles.target}>
              <View style={[styles.chip, chosen && styles.chosen]}>
                <Text
                  variant="smallStrong"
                  color={chosen ? 'onAccent' : 'text'}>
                  {option.label}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = defineStyles(colors => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: {
    flexDirection: 'row',
    gap: space.s,
    paddingHorizontal: size.gutter,
    paddingVertical: space.xs,
  },
  target: { justifyContent: 'center', borderRadius: radius.pill },
  chip: {
    paddingHorizontal: space.m,
    paddingVertical: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
