import { fireEvent, render, screen } from '@testing-library/react-native';

import type { DateTimePickerProps } from '../nativeViews';
import { IosDateTimePicker } from './IosDateTimePicker';

const LATER_DATE = new Date('2030-01-06T09:30:00Z');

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
  render(<IosDateTimePicker {...props} />);
  return props;
}

test('stays closed while isOpen is false', () => {
  renderPicker({ isOpen: false });

  expect(screen.queryByText('Closes at')).toBeNull();
});

test('Done confirms the selected date', () => {
  const { onConfirm } = renderPicker();
  fireEvent(screen.getByLabelText('Closes at'), 'change', {
    nativeEvent: { timestamp: LATER_DATE.getTime() },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(LATER_DATE);
});

test('Cancel reports a cancellation', () => {
  const { onCancel } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
