import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Badge } from '../../components/Feedback/Badge';
import { RowLayout } from '../../components/Layout/RowLayout';
import { Sheet } from '../../components/Sheet/Sheet';
import { Typography } from '../../components/Text/Typography';
import type { LeaderboardWeek } from '../../store/api/generatedApi';
import { palette } from '../../theme/tokens';
import { formatWeekRange } from '../../utils/formatWeeks';

const RECENT_WEEK_NAMES = ['This week', 'Last week'];

interface WeekPickerProps {
  /** From the current week backwards. */
  weeks: LeaderboardWeek[];
  selectedWeek: LeaderboardWeek;
  onChange(weekStart: string): void;
}

export function WeekPicker({ weeks, selectedWeek, onChange }: WeekPickerProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getWeekName(week: LeaderboardWeek): string {
    return RECENT_WEEK_NAMES[weeks.indexOf(week)] ?? formatWeekRange(week.weekStart);
  }

  function selectWeek(week: LeaderboardWeek): void {
    setIsSheetOpen(false);
    onChange(week.weekStart);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Change week: ${getWeekName(selectedWeek)}`}
        onPress={() => setIsSheetOpen(true)}
        className="-ml-2 min-h-11 max-w-[37%] flex-row items-center gap-1 rounded-full border border-outline bg-surface pl-3 pr-2 active:opacity-70"
      >
        <Typography variant="captionStrong" className="shrink">
          {getWeekName(selectedWeek)}
        </Typography>
        <View>
          <ChevronDown size={15} color={palette.content} />
        </View>
      </Pressable>
      {isSheetOpen && (
        <Sheet title="Choose a week" onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup">
            {weeks.map(week => (
              <Pressable
                key={week.weekStart}
                role="radio"
                aria-checked={week === selectedWeek}
                onPress={() => selectWeek(week)}
                className={`-mx-3 min-h-12 flex-row items-center gap-3 rounded-input px-3 active:opacity-60 ${week === selectedWeek ? 'bg-surfaceRaised' : ''}`}
              >
                <RowLayout
                  className="flex-1 py-1.5"
                  trailing={
                    week.reward?.state === 'claimable' && (
                      <Badge tone="reward">Reward to claim</Badge>
                    )
                  }
                >
                  <Typography variant="bodyStrong">{getWeekName(week)}</Typography>
                </RowLayout>
                {week === selectedWeek && <Check size={20} color={palette.brandBright} />}
              </Pressable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
