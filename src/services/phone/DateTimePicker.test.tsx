import { render } from '@testing-library/react-native';

import type { DateTimePickerProps } from '../nativeViews';
import { DateTimePicker } from './DateTimePicker';

const CLOSES_AT = new Date('2030-01-05T18:00:00Z');

const mockOpenPicker = jest.fn();

// The library ships no mock, so its JavaScript runs over a mock of the native module.
jest.mock('react-native-date-picker/src/modules', () => ({
  getNativeComponent: jest.fn(),
  getNativeModule: () => ({
    openPicker: (...parameters: unknown[]) => mockOpenPicker(...parameters),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  }),
}));

function renderPicker({ isOpen }: { isOpen: boolean }): DateTimePickerProps {
  const props: DateTimePickerProps = {
    isOpen,
    mode: 'datetime',
    title: 'Closes at',
    value: CLOSES_AT,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
  render(<DateTimePicker {...props} />);
  return props;
}

beforeEach(() => mockOpenPicker.mockClear());

test('stays closed while isOpen is false', () => {
  renderPicker({ isOpen: false });

  expect(mockOpenPicker).not.toHaveBeenCalled();
});

test('opens a dark picker on the value', () => {
  renderPicker({ isOpen: true });

  const [options] = mockOpenPicker.mock.lastCall;
  expect(options).toMatchObject({
    theme: 'dark',
    title: 'Closes at',
    date: CLOSES_AT.toISOString(),
  });
});

test('reports the confirmed date', () => {
  const { onConfirm } = renderPicker({ isOpen: true });
  const selectedDate = new Date('2030-01-06T09:30:00Z');
  const [, confirmPicker] = mockOpenPicker.mock.lastCall;

  confirmPicker({ timestamp: selectedDate.getTime() });

  expect(onConfirm).toHaveBeenCalledWith(selectedDate);
});

test('reports a cancellation', () => {
  const { onCancel } = renderPicker({ isOpen: true });
  const [, , cancelPicker] = mockOpenPicker.mock.lastCall;

  cancelPicker();

  expect(onCancel).toHaveBeenCalledTimes(1);
});
