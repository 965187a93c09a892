import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/Button/IconButton';
import { SectionHeader } from '../../components/Layout/SectionHeader';
import { Typography } from '../../components/Text/Typography';
import type { DashboardDay } from '../../store/api/generatedApi';
import { BarChartCard, type Metric } from './BarChartCard';

const METRICS: Metric[] = [
  { label: 'Active players', field: 'activePlayerCount', color: 'success' },
  { label: 'XP issued', field: 'issuedXp', color: 'xp' },
  { label: 'XP redeemed', field: 'redeemedXp', color: 'brandPale' },
];

interface DailyChartsProps {
  days: DashboardDay[];
}

export function DailyCharts({ days }: DailyChartsProps) {
  const todayIndex = days.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(todayIndex);
  const selectedDay = days[selectedIndex];
  if (selectedDay === undefined) {
    return null;
  }
  const isToday = selectedIndex === todayIndex;

  return (
    <>
      <View className="py-1.5">
        <SectionHeader
          title={isToday ? 'Today so far' : format(parseISO(selectedDay.date), 'EEEE d MMM')}
          trailing={
            <View className="flex-row gap-2">
              <IconButton
                icon={ChevronLeft}
                label="Previous day"
                isDisabled={selectedIndex === 0}
                onPress={() => setSelectedIndex(selectedIndex - 1)}
              />
              <IconButton
                icon={ChevronRight}
                label="Next day"
                isDisabled={isToday}
                onPress={() => setSelectedIndex(selectedIndex + 1)}
              />
            </View>
          }
        />
      </View>
      {METRICS.map(metric => (
        <BarChartCard key={metric.field} metric={metric} days={days} selectedDay={selectedDay} />
      ))}
      <Typography variant="caption" color="contentMuted" className="text-center">
        Days start at midnight UTC. A player is active on each day that they open the app.
      </Typography>
    </>
  );
}
