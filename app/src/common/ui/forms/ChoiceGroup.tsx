import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '~/styles';
import { Icon, type IconName } from '../icons/Icon';
import { ListRow } from '../layout/ListRow';
import { Text } from '../typography/Text';
import { FieldError } from './FieldError';

export interface ChoiceGroupProps<Value> {
  label: string;
  options: readonly {
    value: Value;
    label: string;
    hint?: string;
    icon?: IconName;
    disabled?: boolean;
  }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  error?: string;
}

export function ChoiceGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  error,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <View style={styles.group}>
      <View style={styles.heading}>
        <Text variant="smallStrong" color={error ? 'danger' : 'muted'}>
          {label}
        </Text>
        <FieldError message={error} />
      </View>
      <View role="radiogroup" aria-label={label}>
        {options.map(option => {
          const chosen = option.value === value;
          return (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={chosen}
              title={option.label}
              subtitle={option.hint}
              icon={option.icon}
              disabled={option.disabled}
              onPress={() => onChange(option.value)}
              trailing={
                <Icon
                  name={
                    chosen ? 'radio-button-checked' : 'radio-button-unchecked'
                  }
                  color={
                    option.disabled ? 'border' : chosen ? 'accent' : 'muted'
                  }
                />
              }
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: space.s },
  heading: {
    paddingHorizontal: size.gutter,
    paddingTop: space.l,
    paddingBottom: space.xs,
  },
});
