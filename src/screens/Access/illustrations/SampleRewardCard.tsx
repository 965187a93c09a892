import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { FeatureCard } from '../../../components/Card/FeatureCard';
import { Typography } from '../../../components/Text/Typography';
import { type GradientName, palette } from '../../../theme/tokens';

interface SampleRewardCardProps {
  label: string;
  icon: LucideIcon;
  gradient: GradientName;
  /** Size and alignment. */
  className: string;
}

export function SampleRewardCard({
  label,
  icon: Icon,
  gradient,
  className,
}: SampleRewardCardProps) {
  return (
    <FeatureCard gradient={gradient} className={`gap-1.5 p-[18px] ${className}`}>
      <View>
        <Icon size={28} color={palette.content} />
      </View>
      <Typography variant="subtitle" allowFontScaling={false}>
        {label}
      </Typography>
    </FeatureCard>
  );
}
