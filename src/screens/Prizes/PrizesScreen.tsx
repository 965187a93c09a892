import { View } from 'react-native';

import { SegmentedControl } from '../../components/Input/SegmentedControl';
import { TabHeader } from '../../components/Layout/TabHeader';
import type { TabScreenProps } from '../../types/playerStack';
import { DrawsSection } from './Draws/DrawsSection';
import { DropsSection } from './Drops/DropsSection';
import { WinnersSection } from './Result/WinnersSection';

const SECTION_OPTIONS = [
  { value: 'drops', label: 'Drops' },
  { value: 'draws', label: 'Draws' },
  { value: 'winners', label: 'Winners' },
] as const;

export function PrizesScreen({ navigation, route }: TabScreenProps<'Prizes'>) {
  const section = route.params?.section ?? 'drops';
  const showSection = (newSection: typeof section) => navigation.setParams({ section: newSection });

  const header = (
    <>
      <TabHeader title="Prizes" />
      <View className="px-gutter pb-3.5">
        <SegmentedControl options={SECTION_OPTIONS} value={section} onChange={showSection} />
      </View>
    </>
  );

  switch (section) {
    case 'drops':
      return <DropsSection header={header} onShowDraws={() => showSection('draws')} />;
    case 'draws':
      return <DrawsSection header={header} onShowWinners={() => showSection('winners')} />;
    case 'winners':
      return <WinnersSection header={header} onShowDraws={() => showSection('draws')} />;
  }
}
