import Copy from 'lucide-react-native/icons/copy';
import { View } from 'react-native';

import { useToasts } from '../../hooks/useToasts';
import { useServices } from '../../services/ServicesContext';
import { IconButton } from '../Button/IconButton';
import { Typography } from '../Text/Typography';

interface CopyableValueCardProps {
  label: string;
  value: string;
}

export function CopyableValueCard({ label, value }: CopyableValueCardProps) {
  const { clipboard } = useServices();
  const { announceSuccess } = useToasts();

  function copyValue(): void {
    clipboard.copyText(value);
    announceSuccess(`${label} copied`);
  }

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
      <IconButton icon={Copy} label={`Copy ${label.toLowerCase()}`} onPress={copyValue} />
    </View>
  );
}
