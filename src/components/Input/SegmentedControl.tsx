import { Pressable, View } from 'react-native';

import { describeTab } from '../../utils/describeTab';
import { COMPACT_FONT_SCALE, Typography } from '../Text/Typography';

export interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({ options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-full border border-outline bg-surface px-1">
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            aria-valuetext={describeTab(index, options.length)}
            onPress={() => onChange(option.value)}
            className="flex-1 py-1 active:opacity-70"
          >
            <View
              className={`min-h-9 items-center justify-center rounded-full px-1 ${isSelected ? 'bg-brand' : 'bg-surface'}`}
            >
              <Typography
                variant="smallStrong"
                color={isSelected ? 'content' : 'contentMuted'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                numberOfLines={1}
              >
                {option.label}
              </Typography>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
