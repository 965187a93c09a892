import { Pressable, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { describeTab } from '../../utils/describeTab';
import { CompactText } from '../Text/CompactText';
import { Typography } from '../Text/Typography';

export interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({ options, value, onChange }: ChoiceProps<Value>) {
  const widthClass = useIsLargeText() ? 'grow' : 'flex-1';
  return (
    <CompactText>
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
              className={`py-1 active:opacity-70 ${widthClass}`}
            >
              <View
                className={`min-h-9 items-center justify-center rounded-full px-1 ${isSelected ? 'bg-brand' : 'bg-surface'}`}
              >
                <Typography
                  variant="smallStrong"
                  color={isSelected ? 'content' : 'contentMuted'}
                  numberOfLines={1}
                >
                  {option.label}
                </Typography>
              </View>
            </Pressable>
          );
        })}
      </View>
    </CompactText>
  );
}
