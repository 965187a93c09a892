import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FeatureCard } from '../../../components/Card/FeatureCard';
import { Confetti } from '../../../components/Feedback/Confetti';
import { Glow } from '../../../components/Media/Glow';
import { hasLongWord } from '../../../components/Text/hasLongWord';
import { Typography } from '../../../components/Text/Typography';

interface OutcomeCardProps {
  illustration: ReactNode;
  title: string;
  prizeParts?: string[];
  message: string;
  isOwnWin?: boolean;
}

export function OutcomeCard({
  illustration,
  title,
  prizeParts = [],
  message,
  isOwnWin = false,
}: OutcomeCardProps) {
  const [mainPrize, extraPrize] = prizeParts;
  return (
    <FeatureCard gradient={isOwnWin ? 'prize' : 'violet'} className="items-center px-5 py-6">
      <View className="mb-2.5">
        <Glow className="-inset-16" color={isOwnWin ? 'xp' : 'brandBright'} />
        {illustration}
      </View>
      <Typography
        role="heading"
        variant={hasLongWord(title) ? 'heading' : 'subtitle'}
        className="max-w-full text-center"
      >
        {title}
      </Typography>
      {mainPrize !== undefined && (
        <Typography variant="display" color="xp" className="text-center">
          {mainPrize}
        </Typography>
      )}
      {extraPrize !== undefined && <Typography variant="heading">+ {extraPrize}</Typography>}
      <Typography className="mt-1.5 text-center">{message}</Typography>
      {isOwnWin && <Confetti />}
    </FeatureCard>
  );
}
