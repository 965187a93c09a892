import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { View } from 'react-native';

import { Typography } from '../../../components/Text/Typography';
import { palette } from '../../../theme/tokens';

interface CheckRowProps {
  hasPassed: boolean;
  title: string;
  explanation: string;
}

export function CheckRow({ hasPassed, title, explanation }: CheckRowProps) {
  const Icon = hasPassed ? CircleCheck : CircleX;
  return (
    <View className="flex-row gap-2.5">
      <View>
        <Icon size={20} color={hasPassed ? palette.success : palette.danger} />
      </View>
      <View className="flex-1 gap-0.5">
        <Typography
          role={hasPassed ? undefined : 'alert'}
          variant="smallStrong"
          color={hasPassed ? 'content' : 'danger'}
        >
          {title}
        </Typography>
        <Typography variant="caption" color="contentMuted">
          {explanation}
        </Typography>
      </View>
    </View>
  );
}
