import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { FeatureCard } from '../../components/Card/FeatureCard';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { palette } from '../../theme/tokens';

interface FormEmblemProps {
  icon: LucideIcon;
}

export function FormEmblem({ icon: Icon }: FormEmblemProps) {
  const isShortWindow = useIsShortWindow();
  if (isShortWindow) {
    return null;
  }
  return (
    <FeatureCard className="mb-1.5 h-[76px] w-[76px] items-center justify-center">
      <View>
        <Icon size={36} color={palette.xp} />
      </View>
    </FeatureCard>
  );
}
