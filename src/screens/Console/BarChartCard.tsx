import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { Typography } from '../../components/Text/Typography';
import type { DashboardDay } from '../../store/api/generatedApi';
import { palette, type PaletteColor } from '../../theme/tokens';
import { formatInteger } from '../../utils/formatNumbers';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 68;

export interface Metric {
  label: string;
  field: Exclude<keyof DashboardDay, 'date'>;
  color: PaletteColor;
}

interface BarChartCardProps {
  metric: Metric;
  days: DashboardDay[];
  selectedDay: DashboardDay;
}

export function BarChartCard({ metric, days, selectedDay }: BarChartCardProps) {
  const { label, field, color } = metric;
  const values = days.map(day => day[field]);
  const heightPerUnit = MAX_BAR_HEIGHT / Math.max(1, ...values);
  const total = values.reduce((sum, value) => sum + value, 0);
  const average = formatInteger(Math.round(total / days.length));
  const selectedValue = formatInteger(selectedDay[field]);

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={`${label}: ${selectedValue}. Daily average: ${average}`}
        className="gap-3"
      >
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <View>
            <Typography variant="smallStrong">{label}</Typography>
            <Typography variant="subtitle" color={color} isTabular>
              {selectedValue}
            </Typography>
          </View>
          <View className="grow items-end gap-1 pt-0.5">
            <Typography variant="caption" color="contentMuted">
              {days.length}-day average
            </Typography>
            <Typography variant="figure">{average}</Typography>
          </View>
        </View>
        <View className="flex-row">
          {days.map(day => (
            <View key={day.date} className="flex-1 gap-1">
              <View className="justify-end px-[3px]" style={{ height: MAX_BAR_HEIGHT }}>
                <View
                  className="rounded-md"
                  style={{
                    height: Math.max(MIN_BAR_HEIGHT, day[field] * heightPerUnit),
                    backgroundColor: palette[day === selectedDay ? color : 'outlineStrong'],
                  }}
                />
              </View>
              <Typography
                variant="micro"
                color={day === selectedDay ? color : 'contentMuted'}
                className="text-center"
              >
                {format(parseISO(day.date), 'EEEEE')}
              </Typography>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}
