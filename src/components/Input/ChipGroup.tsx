import { Pressable, View } from 'react-native';

import { Typography } from '../Text/Typography';
import type { ChoiceProps } from './SegmentedControl';

/** A single choice among chips that wrap: a filter, or a field of a form. */
export function ChipGroup<Value>({ options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" className="-my-1 flex-row flex-wrap gap-x-2">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="py-1 active:opacity-70"
          >
            <View
              className={`min-h-9 justify-center rounded-full border px-3.5 ${isSelected ? 'border-brandBright bg-brand/40' : 'border-outline bg-surface'}`}
            >
              <Typography variant="captionStrong" color={isSelected ? 'content' : 'contentMuted'}>
                {option.label}
              </Typography>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
