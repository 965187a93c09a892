import { useFormContext } from 'react-hook-form';

import type { ContentFormMode } from '../contentStack';
import { createWindow, getDurationMs, type TimeWindow } from '../schedule';
import { DateField } from './DateField';
import { RepeatField } from './RepeatField';

interface WindowFieldsProps {
  mode: ContentFormMode;
}

/** When a drop or a draw opens and closes, and how a new one repeats. */
export function WindowFields({ mode }: WindowFieldsProps) {
  const { control, getValues, setValue } = useFormContext<TimeWindow>();

  function keepDuration(opensAt: string): void {
    const durationMs = getDurationMs(getValues());
    if (durationMs > 0) {
      setValue('closesAt', createWindow(Date.parse(opensAt), durationMs).closesAt);
    }
  }

  return (
    <>
      <DateField
        control={control}
        name="opensAt"
        label="Opens"
        precision="minute"
        onPick={keepDuration}
      />
      <DateField
        control={control}
        name="closesAt"
        label="Closes"
        precision="minute"
        hint="In your time zone. Players see their own."
      />
      {mode === 'create' && <RepeatField />}
    </>
  );
}
