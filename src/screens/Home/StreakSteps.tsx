import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Typography } from '../../components/Text/Typography';
import type { Streak } from '../../store/api/generatedApi';
import { palette } from '../../theme/tokens';

interface StreakStepsProps {
  streak: Streak;
}

export function StreakSteps({ streak }: StreakStepsProps) {
  return (
    <View aria-hidden className="grow flex-row justify-between gap-[3px]">
      {streak.steps.map(({ day, bonusXp }) => {
        const isClaimed = day <= streak.day;
        return (
          <View
            key={day}
            className={`h-[26px] w-[26px] items-center justify-center rounded-full ${isClaimed ? 'bg-xp' : 'bg-surfaceRaised'}`}
          >
            {isClaimed ? (
              <Check size={14} strokeWidth={2.5} color={palette.onXp} />
            ) : (
              <Typography variant="micro" color="contentMuted" maxFontSizeMultiplier={1}>
                {bonusXp}
              </Typography>
            )}
          </View>
        );
      })}
    </View>
  );
}
