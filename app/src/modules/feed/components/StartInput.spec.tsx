import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderWithServices } from '~/testing';
import { StartInput } from './StartInput';

const mockOpen = jest.fn();
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: options => mockOpen(options) },
}));

it('shows the picker the digits that were saved, and gives back those chosen', async () => {
  const onChange = jest.fn();
  await renderWithServices(
    <StartInput label="Start" value="2027-03-28T18:00" onChange={onChange} />,
  );
  const android = Platform.OS === 'android';
  if (android) fireEvent.press(screen.getByRole('button'));
  const picker = () =>
    android ? mockOpen.mock.lastCall[0] : screen.getByLabelText('Start').props;
  expect(picker()).toMatchObject({
    value: new Date('2027-03-28T18:00Z'),
    timeZoneName: 'UTC',
  });

  if (android) picker().onValueChange({}, new Date('2027-04-02T18:00Z'));
  picker().onValueChange({}, new Date('2027-04-02T09:30Z'));
  expect(onChange.mock.calls).toEqual([['2027-04-02T09:30']]);
});
