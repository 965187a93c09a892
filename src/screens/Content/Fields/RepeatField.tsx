import { useFormContext } from 'react-hook-form';

import { ChoiceField } from '../../../components/Input/ChoiceField';
import type { Frequency } from '../../../store/api/generatedApi';

const REPEAT_OPTIONS: { value: Frequency | null; label: string }[] = [
  { value: null, label: 'Once' },
  { value: 'daily', label: 'Every day' },
  { value: 'weekly', label: 'Every week' },
];

interface RepeatFieldProps {
  canRepeatDaily?: boolean;
}

export function RepeatField({ canRepeatDaily = true }: RepeatFieldProps) {
  const { control } = useFormContext<{ repeat: Frequency | null }>();
  const options = REPEAT_OPTIONS.filter(({ value }) => canRepeatDaily || value !== 'daily');
  return <ChoiceField control={control} name="repeat" label="Repeat" options={options} />;
}
