import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import type { DateTimePickerProps } from '../nativeViews';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

const SELECTED_DATE = new Date('2030-01-06T18:00:00Z');
const SELECTED_DATE_TIME = new Date('2030-01-06T09:30:00Z');

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function renderPicker(overrides: Partial<DateTimePickerProps> = {}): DateTimePickerProps {
  const props: DateTimePickerProps = {
    isOpen: true,
    mode: 'datetime',
    title: 'Closes at',
    value: new Date('2030-01-05T18:00:00Z'),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<AndroidDateTimePicker {...props} />);
  return props;
}

function confirmDialog(date: Date): void {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  openDialog.mock.lastCall?.[0].onValueChange?.(event, date);
}

beforeEach(() => openDialog.mockClear());

test('stays closed while isOpen is false', () => {
  renderPicker({ isOpen: false });

  expect(openDialog).not.toHaveBeenCalled();
});

test('mode="date" confirms after the date dialog', () => {
  const { onConfirm } = renderPicker({ mode: 'date' });

  confirmDialog(SELECTED_DATE);

  expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

test('mode="datetime" opens the time dialog on the selected date', () => {
  renderPicker();

  confirmDialog(SELECTED_DATE);

  expect(openDialog.mock.lastCall?.[0]).toMatchObject({ mode: 'time', value: SELECTED_DATE });
});

test('mode="datetime" confirms only after the time dialog', () => {
  const { onConfirm } = renderPicker();

  confirmDialog(SELECTED_DATE);
  confirmDialog(SELECTED_DATE_TIME);

  expect(jest.mocked(onConfirm).mock.calls).toEqual([[SELECTED_DATE_TIME]]);
});

test('a dismissed dialog reports a cancellation', () => {
  const { onCancel } = renderPicker();

  openDialog.mock.lastCall?.[0].onDismiss?.();

  expect(onCancel).toHaveBeenCalledTimes(1);
});
