import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { palette } from '../../theme/tokens';
import { Typography } from '../Text/Typography';

const MARKERS = {
  completed: { icon: Check, className: 'bg-success', iconColor: palette.canvas },
  current: { icon: Hourglass, className: 'bg-xp', iconColor: palette.onXp },
  upcoming: { icon: Ellipsis, className: 'bg-surfaceRaised', iconColor: palette.contentMuted },
  stopped: { icon: X, className: 'bg-danger', iconColor: palette.canvas },
};

export interface TimelineStep {
  title: string;
  detail: string;
  status: keyof typeof MARKERS;
}

interface TimelineRowProps {
  step: TimelineStep;
  /** Gives its colour to the line that leads to it. */
  nextStep: TimelineStep | undefined;
}

export function TimelineRow({ step, nextStep }: TimelineRowProps) {
  const { icon: Icon, className, iconColor } = MARKERS[step.status];
  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center">
        <View className={`h-6 w-6 items-center justify-center rounded-full ${className}`}>
          <Icon size={14} color={iconColor} strokeWidth={2.6} />
        </View>
        {nextStep && <View className={`w-0.5 flex-1 ${MARKERS[nextStep.status].className}`} />}
      </View>
      <View className={`flex-1 ${nextStep ? 'pb-4' : 'pb-0'}`}>
        <Typography
          variant="smallStrong"
          color={step.status === 'upcoming' ? 'contentMuted' : 'content'}
        >
          {step.title}
        </Typography>
        <Typography variant="caption" color="contentMuted">
          {step.detail}
        </Typography>
      </View>
    </View>
  );
}
