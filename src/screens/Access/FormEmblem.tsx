import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions, View } from 'react-native';

import { FeatureCard } from '../../components/Card/FeatureCard';
import { palette } from '../../theme/tokens';

/** A shorter screen needs the space for the field and the keyboard. */
const MIN_WINDOW_HEIGHT = 700;

interface FormEmblemProps {
  icon: LucideIcon;
}

export function FormEmblem({ icon: Icon }: FormEmblemProps) {
  const { height: windowHeight } = useWindowDimensions();
  if (windowHeight < MIN_WINDOW_HEIGHT) {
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
