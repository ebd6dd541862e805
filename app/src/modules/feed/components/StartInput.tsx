import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Tappable, Text } from '~/common/ui';
import { useDates } from '~/i18n';
import { size } from '~/styles';
import type { StartInputProps } from '../types';

// The pickers work in UTC, which has no clock changes, so they give back the
// very digits that were chosen, wherever the phone is.
const timeZoneName = 'UTC';

export function StartInput({
  label,
  value,
  onChange,
}: StartInputProps): ReactElement {
  const { t } = useTranslation('feed');
  const dates = useDates();
  const today = new Date().toISOString().slice(0, 10);
  const date = new Date(`${value ?? `${today}T18:00`}:00Z`);
  const choose = (chosen: Date): void =>
    onChange(chosen.toISOString().slice(0, 16));

  function open(): void {
    if (Platform.OS === 'ios') return choose(date);
    DateTimePickerAndroid.open({
      mode: 'date',
      value: date,
      timeZoneName,
      onValueChange: (_event, day) =>
        DateTimePickerAndroid.open({
          mode: 'time',
          value: day,
          timeZoneName,
          onValueChange: (_timeEvent, chosen) => choose(chosen),
        }),
    });
  }

  if (Platform.OS === 'ios' && value) {
    return (
      <DateTimePicker
        mode="datetime"
        value={date}
        timeZoneName={timeZoneName}
        accessibilityLabel={label}
        onValueChange={(_event, chosen) => choose(chosen)}
        style={styles.picker}
      />
    );
  }
  const shown = value
    ? dates.dateTime(date, timeZoneName)
    : t('form.chooseStart');
  return (
    <Tappable
      aria-label={`${label}, ${shown}`}
      onPress={open}
      style={styles.button}>
      <Text color={value ? 'text' : 'accent'}>{shown}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'flex-start', minHeight: size.target },
  button: { justifyContent: 'center' },
});
