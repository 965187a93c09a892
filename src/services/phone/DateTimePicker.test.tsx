import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { DateTimePickerProps } from '../nativeViews';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

const SELECTED_DATE = new Date('2030-01-06T18:00:00Z');
const SELECTED_DATE_TIME = new Date('2030-01-06T09:30:00Z');

function renderPicker(
  Picker: ComponentType<DateTimePickerProps>,
  overrides: Partial<DateTimePickerProps> = {},
): DateTimePickerProps {
  const props: DateTimePickerProps = {
    isOpen: true,
    mode: 'datetime',
    title: 'Closes at',
    value: new Date('2030-01-05T18:00:00Z'),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<Picker {...props} />);
  return props;
}

describe('on Android', () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();

  function confirmDialog(date: Date): void {
    const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
    openDialog.mock.lastCall?.[0].onValueChange?.(event, date);
  }

  beforeEach(() => openDialog.mockClear());

  test('stays closed while isOpen is false', () => {
    renderPicker(AndroidDateTimePicker, { isOpen: false });

    expect(openDialog).not.toHaveBeenCalled();
  });

  test('mode="date" confirms after the date dialog', () => {
    const { onConfirm } = renderPicker(AndroidDateTimePicker, { mode: 'date' });

    confirmDialog(SELECTED_DATE);

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test('mode="datetime" opens the time dialog on the selected date', () => {
    renderPicker(AndroidDateTimePicker);

    confirmDialog(SELECTED_DATE);

    expect(openDialog.mock.lastCall?.[0]).toMatchObject({ mode: 'time', value: SELECTED_DATE });
  });

  test('mode="datetime" confirms only after the time dialog', () => {
    const { onConfirm } = renderPicker(AndroidDateTimePicker);

    confirmDialog(SELECTED_DATE);
    confirmDialog(SELECTED_DATE_TIME);

    expect(jest.mocked(onConfirm).mock.calls).toEqual([[SELECTED_DATE_TIME]]);
  });

  test('a dismissed dialog reports a cancellation', () => {
    const { onCancel } = renderPicker(AndroidDateTimePicker);

    openDialog.mock.lastCall?.[0].onDismiss?.();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  test('stays closed while isOpen is false', () => {
    renderPicker(IosDateTimePicker, { isOpen: false });

    expect(screen.queryByText('Closes at')).toBeNull();
  });

  test('Done confirms the selected date', () => {
    const { onConfirm } = renderPicker(IosDateTimePicker);
    fireEvent(screen.getByLabelText('Closes at'), 'change', {
      nativeEvent: { timestamp: SELECTED_DATE_TIME.getTime() },
    });

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE_TIME);
  });

  test('Cancel reports a cancellation', () => {
    const { onCancel } = renderPicker(IosDateTimePicker);

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
