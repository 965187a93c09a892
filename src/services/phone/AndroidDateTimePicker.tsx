import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../nativeViews';

/** Android has no combined dialog, so mode="datetime" asks for the date and then the time. */
export function AndroidDateTimePicker({
  isOpen,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      onValueChange: (_event, dateTime) => onConfirm(dateTime),
      onDismiss: onCancel,
    });
  }

  const openDateDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_event, date) => (mode === 'date' ? onConfirm(date) : openTimeDialog(date)),
      onDismiss: onCancel,
    });
  });

  useEffect(() => {
    if (isOpen) {
      openDateDialog();
    }
  }, [isOpen]);

  return null;
}
