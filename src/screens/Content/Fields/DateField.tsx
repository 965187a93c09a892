import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { Keyboard, Pressable } from 'react-native';

import { FieldFrame } from '../../../components/Input/FieldFrame';
import { Typography } from '../../../components/Text/Typography';
import { useServices } from '../../../services/ServicesContext';
import { palette } from '../../../theme/tokens';
import { formatClockTime } from '../../../utils/formatTimes';
import { formatWeekRange } from '../../../utils/formatWeeks';
import { formatDay, serializeDay, serializeWeek } from '../schedule';

/** How each precision writes a picked date for the API, and shows that value. */
const PRECISIONS = {
  minute: {
    serializeDate: (date: Date) => date.toISOString(),
    formatValue: (timestamp: string) => `${formatDay(timestamp)} at ${formatClockTime(timestamp)}`,
  },
  day: { serializeDate: serializeDay, formatValue: formatDay },
  week: { serializeDate: serializeWeek, formatValue: formatWeekRange },
};

interface DateFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  precision: keyof typeof PRECISIONS;
  hint?: string;
  /** Called before the field takes the value. */
  onPick?: (value: string) => void;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  precision,
  hint,
  onPick,
}: DateFieldProps<Values, Output>) {
  const { DateTimePicker } = useServices().views;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const { serializeDate, formatValue } = PRECISIONS[precision];

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(date: Date): void {
    setIsPickerOpen(false);
    onPick?.(serializeDate(date));
    onChange(serializeDate(date));
  }

  return (
    <FieldFrame label={label} error={error?.message} hint={hint}>
      <Pressable
        role="button"
        aria-label={`${label}: ${formatValue(value)}`}
        onPress={openPicker}
        className={`min-h-14 flex-row items-center gap-3 rounded-input border bg-canvasDeep px-4 py-2 active:opacity-70 ${error ? 'border-danger' : 'border-outlineStrong'}`}
      >
        <CalendarDays size={20} color={palette.contentMuted} />
        <Typography variant="body" className="flex-1">
          {formatValue(value)}
        </Typography>
        <ChevronDown size={20} color={palette.contentMuted} />
      </Pressable>
      <DateTimePicker
        isOpen={isPickerOpen}
        mode={precision === 'minute' ? 'datetime' : 'date'}
        title={label}
        value={parseISO(value)}
        onConfirm={confirmDate}
        onCancel={() => setIsPickerOpen(false)}
      />
    </FieldFrame>
  );
}
