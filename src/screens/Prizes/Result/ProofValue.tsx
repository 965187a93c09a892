import Copy from 'lucide-react-native/icons/copy';
import { View } from 'react-native';

import { IconButton } from '../../../components/Button/IconButton';
import { Typography } from '../../../components/Text/Typography';
import { useToasts } from '../../../hooks/useToasts';
import { useServices } from '../../../services/ServicesContext';

interface ProofValueProps {
  label: string;
  value: string;
}

export function ProofValue({ label, value }: ProofValueProps) {
  const { clipboard } = useServices();
  const { announceSuccess } = useToasts();

  function copyValue(): void {
    clipboard.copyText(value);
    announceSuccess(`${label} copied`);
  }

  return (
    <View className="flex-row items-center gap-3 rounded-input bg-canvas p-3">
      <View className="flex-1 gap-0.5">
        <Typography variant="captionStrong">{label}</Typography>
        <Typography variant="caption" color="contentMuted" isTabular>
          {value}
        </Typography>
      </View>
      <IconButton icon={Copy} label={`Copy ${label.toLowerCase()}`} onPress={copyValue} />
    </View>
  );
}
