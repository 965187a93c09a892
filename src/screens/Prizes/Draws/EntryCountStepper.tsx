import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { IconButton } from '../../../components/Button/IconButton';
import { LinkButton } from '../../../components/Button/LinkButton';
import { CompactText } from '../../../components/Text/CompactText';
import { Typography } from '../../../components/Text/Typography';
import { formatEntryCount } from '../../../utils/formatDraws';
import { formatInteger } from '../../../utils/formatNumbers';

interface EntryCountStepperProps {
  value: number;
  maxValue: number;
  /** What "Max" selects. */
  maxAffordableValue: number;
  isDisabled: boolean;
  onChange(value: number): void;
}

export function EntryCountStepper({
  value,
  maxValue,
  maxAffordableValue,
  isDisabled,
  onChange,
}: EntryCountStepperProps) {
  return (
    <CompactText>
      <View className="flex-row items-center">
        {/* Mirrors "Max". Yoga adds a flex item's minimum width to its share of the free space. */}
        <View className="min-w-11 flex-1" />
        <IconButton
          icon={Minus}
          label="Fewer entries"
          isDisabled={isDisabled || value <= 1}
          onPress={() => onChange(value - 1)}
        />
        <Typography
          variant={value < 100 ? 'hero' : 'title'}
          isTabular
          aria-live="polite"
          aria-label={formatEntryCount(value)}
          className="min-w-24 text-center"
        >
          {formatInteger(value)}
        </Typography>
        <IconButton
          icon={Plus}
          label="More entries"
          isDisabled={isDisabled || value >= maxValue}
          onPress={() => onChange(value + 1)}
        />
        <LinkButton
          label="Max"
          isDisabled={isDisabled || maxAffordableValue < 1 || value === maxAffordableValue}
          className="flex-1"
          onPress={() => onChange(maxAffordableValue)}
        />
      </View>
    </CompactText>
  );
}
