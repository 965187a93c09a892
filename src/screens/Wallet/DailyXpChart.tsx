import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';

import { Typography } from '../../components/Text/Typography';
import type { XpChartDay } from '../../store/api/generatedApi';
import { formatXp } from '../../utils/formatNumbers';

const MAX_BAR_HEIGHT = 62;

interface DailyXpChartProps {
  days: XpChartDay[];
}

export function DailyXpChart({ days }: DailyXpChartProps) {
  const maxXp = Math.max(1, ...days.map(day => day.xpGained));
  const description = days
    .map(day => `${format(parseISO(day.date), 'EEEE')} ${formatXp(day.xpGained)}`)
    .join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      className="grow basis-[84px] flex-row items-end justify-between"
    >
      {days.map((day, index) => (
        <View key={day.date} className="items-center gap-1">
          <View
            className="justify-end overflow-hidden rounded-full bg-content/10"
            style={{ height: MAX_BAR_HEIGHT }}
          >
            <View
              className={`w-2.5 rounded-full ${index === days.length - 1 ? 'bg-xp' : 'bg-content/40'}`}
              style={{ height: (day.xpGained / maxXp) * MAX_BAR_HEIGHT }}
            />
          </View>
          <Typography variant="micro">{format(parseISO(day.date), 'EEEEE')}</Typography>
        </View>
      ))}
    </View>
  );
}
