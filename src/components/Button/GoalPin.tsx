import Pin from 'lucide-react-native/icons/pin';
import { Pressable, View } from 'react-native';

import { palette } from '../../theme/tokens';
import { Spinner } from '../Feedback/Spinner';
import { Typography } from '../Text/Typography';

interface GoalPinProps {
  rewardTitle: string;
  isGoal: boolean;
  isBusy: boolean;
  onPress(): void;
}

/** Positioned in the top left corner of its parent. */
export function GoalPin({ rewardTitle, isGoal, isBusy, onPress }: GoalPinProps) {
  const iconColor = isGoal ? 'onXp' : 'content';
  return (
    <Pressable
      role="radio"
      aria-label={`Goal: ${rewardTitle}`}
      aria-checked={isGoal}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      className="absolute left-0 top-0 min-h-11 min-w-11 items-start p-2 active:opacity-70"
    >
      <View
        className={`min-h-7 flex-row items-center gap-1 rounded-full px-[7px] ${isGoal ? 'bg-xp' : 'bg-canvasDeep/25'}`}
      >
        {isBusy ? <Spinner color={iconColor} /> : <Pin size={14} color={palette[iconColor]} />}
        {isGoal && (
          <Typography variant="micro" color="onXp" className="pr-0.5">
            Goal
          </Typography>
        )}
      </View>
    </Pressable>
  );
}
