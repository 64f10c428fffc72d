import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker, TimePicker } from '../../services/device/DateTimePickers';
import { renderComponent } from '../components/renderComponent';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const LABEL_PROPS = { accessibilityLabel: 'Picker', confirmLabel: 'Done', cancelLabel: 'Cancel' };

const pickerDriver = Platform.select({
  ios: {
    getProps: () => screen.getByLabelText('Picker').props,
    isClosed: () => screen.queryByLabelText('Picker') === null,
    confirmDate(date) {
      fireEvent(screen.getByLabelText('Picker'), 'valueChange', {}, date);
      fireEvent.press(screen.getByText('Done'));
    },
    cancelPicker: () => fireEvent.press(screen.getByText('Cancel')),
  },
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    isClosed: () => DateTimePickerAndroid.dismiss.mock.calls.length === 1,
    confirmDate: (date) => act(() => pickerDriver.getProps().onValueChange({}, date)),
    cancelPicker: () => act(() => pickerDriver.getProps().onDismiss()),
  },
});

function createTimePicker(props) {
  return <TimePicker isVisible value="09:30" {...LABEL_PROPS} {...props} />;
}

beforeEach(() => jest.clearAllMocks());

test('TimePicker opens on its value', async () => {
  await renderComponent(createTimePicker());

  expect(pickerDriver.getProps().value.toTimeString()).toMatch(/^09:30/);
});

test('TimePicker uses the 24-hour clock', async () => {
  await renderComponent(createTimePicker());

  expect(pickerDriver.getProps()).toMatchObject(
    Platform.select({ ios: { locale: 'en-GB' }, android: { is24Hour: true } }),
  );
});

test('TimePicker confirms the selection as HH:mm', async () => {
  const onConfirm = jest.fn();
  await renderComponent(createTimePicker({ onConfirm }));

  pickerDriver.confirmDate(new Date(2025, 0, 15, 15, 5));

  expect(onConfirm.mock.calls).toEqual([['15:05']]);
});

test('TimePicker reports a cancellation', async () => {
  const onCancel = jest.fn();
  await renderComponent(createTimePicker({ onCancel }));

  pickerDriver.cancelPicker();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('TimePicker closes when isVisible becomes false', async () => {
  await renderComponent(createTimePicker());

  screen.rerender(createTimePicker({ isVisible: false }));

  expect(pickerDriver.isClosed()).toBe(true);
});

test('a render with a new callback opens no second dialog', async () => {
  await renderComponent(createTimePicker({ onConfirm: jest.fn() }));

  screen.rerender(createTimePicker({ onConfirm: jest.fn() }));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

test('DatePicker confirms its unchanged value as YYYY-MM-DD', async () => {
  const onConfirm = jest.fn();
  await renderComponent(<DatePicker isVisible value="2027-04-30" onConfirm={onConfirm} {...LABEL_PROPS} />);

  pickerDriver.confirmDate(pickerDriver.getProps().value);

  expect(onConfirm.mock.calls).toEqual([['2027-04-30']]);
});
