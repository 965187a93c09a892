import { View } from 'react-native';

import { SegmentedControl } from '../../components/Input/SegmentedControl';
import { ScreenFrame } from '../../components/Layout/ScreenFrame';
import { TabHeader } from '../../components/Layout/TabHeader';
import { useGetXpChartQuery } from '../../store/api/generatedApi';
import type { TabScreenProps } from '../../types/playerStack';
import { ActivitySection } from './ActivitySection';
import { BalanceCard } from './BalanceCard';
import { RequestsSection } from './RequestsSection';
import { RewardsSection } from './RewardsSection';

const SECTION_OPTIONS = [
  { value: 'rewards', label: 'Rewards' },
  { value: 'activity', label: 'Activity' },
  { value: 'requests', label: 'Requests' },
] as const;

export function WalletScreen({ navigation, route }: TabScreenProps<'Wallet'>) {
  const section = route.params?.section ?? 'rewards';
  const chartQuery = useGetXpChartQuery();

  const header = (
    <View className="gap-3.5">
      <BalanceCard days={chartQuery.data?.days} />
      <SegmentedControl
        options={SECTION_OPTIONS}
        value={section}
        onChange={value => navigation.setParams({ section: value })}
      />
    </View>
  );
  return (
    <ScreenFrame header={<TabHeader title="Wallet" isXpHidden />} query={chartQuery}>
      {section === 'rewards' && <RewardsSection header={header} />}
      {section === 'activity' && <ActivitySection header={header} />}
      {section === 'requests' && <RequestsSection header={header} />}
    </ScreenFrame>
  );
}
