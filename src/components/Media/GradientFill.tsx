import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { type GradientName, gradients } from '../../theme/tokens';

interface GradientFillProps {
  name: GradientName;
  direction?: 'diagonal' | 'vertical';
}

/** Fills its parent, which clips it with `overflow-hidden`. */
export function GradientFill({ name, direction = 'diagonal' }: GradientFillProps) {
  const { GradientView } = useServices().views;
  return (
    <View className="pointer-events-none absolute inset-0">
      <GradientView
        colors={gradients[name]}
        start={{ x: 0, y: 0 }}
        end={{ x: direction === 'diagonal' ? 1 : 0, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
