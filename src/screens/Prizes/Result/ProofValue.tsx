import { View } from 'react-native';

import { CopyButton } from '../../../components/Button/CopyButton';
import { Typography } from '../../../components/Text/Typography';

interface ProofValueProps {
  label: string;
  value: string;
}

export function ProofValue({ label, value }: ProofValueProps) {
  return (
    <View className="flex-row items-center gap-3 rounded-input bg-canvas p-3">
      <View className="flex-1 gap-0.5">
        <Typography variant="captionStrong">{label}</Typography>
        <Typography variant="caption" color="contentMuted" isTabular>
          {value}
        </Typography>
      </View>
      <CopyButton label={label} value={value} />
    </View>
  );
}
