import { View } from 'react-native';

import { CopyButton } from '../Button/CopyButton';
import { Typography } from '../Text/Typography';

interface CopyableValueCardProps {
  label: string;
  value: string;
}

export function CopyableValueCard({ label, value }: CopyableValueCardProps) {
  return (
    <View className="flex-row items-center gap-3 rounded-card border border-dashed border-xp bg-surface px-4 py-3.5">
      <View className="flex-1 gap-0.5">
        <Typography variant="caption" color="contentMuted">
          {label}
        </Typography>
        <Typography variant="heading" selectable>
          {value}
        </Typography>
      </View>
      <CopyButton label={label} value={value} />
    </View>
  );
}
