import DatePicker from 'react-native-date-picker';

import { palette } from '../../theme/tokens';
import type { DateTimePickerProps } from '../nativeViews';

export function DateTimePicker({ isOpen, value, ...pickerProps }: DateTimePickerProps) {
  // On Android, a mounted picker removes every other picker's event listeners when it re-renders.
  if (!isOpen) {
    return null;
  }

  return (
    <DatePicker
      modal
      open
      date={value}
      theme="dark"
      buttonColor={palette.xp}
      dividerColor={palette.brandBright}
      {...pickerProps}
    />
  );
}
