import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { IconButton } from '../../components/Button/IconButton';
import { StatTile } from '../../components/Card/StatTile';
import { RefreshFailure } from '../../components/Feedback/RefreshFailure';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { Glow } from '../../components/Media/Glow';
import { useMining } from '../../hooks/useMining';
import { useGetHomeQuery } from '../../store/api/generatedApi';
import type { PlayerScreenProps } from '../../types/playerStack';
import { formatXp } from '../../utils/formatNumbers';
import { MiningAction } from './MiningAction';
import { MiningNotice } from './MiningNotice';
import { MiningRing } from './MiningRing';
import { MiningStatus } from './MiningStatus';

export function MiningScreen({ navigation }: PlayerScreenProps<'Mining'>) {
  const homeQuery = useGetHomeQuery();
  const mining = useMining();
  const guideButton = (
    <IconButton
      icon={Info}
      label="How earning works"
      onPress={() => navigation.navigate('EarningGuide')}
    />
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title="Mining" trailing={guideButton} />}
      background={<Glow className="-inset-x-24 -top-4 h-[580px]" opacity={0.4} />}
      footer={<MiningAction mining={mining} />}
      query={homeQuery}
    >
      <RefreshFailure query={homeQuery} />
      <View className="grow items-center justify-center gap-5 py-1">
        <MiningRing
          fraction={mining.accruedXp / mining.fullRunXp}
          isRunning={mining.phase === 'running'}
        />
        <MiningStatus mining={mining} />
      </View>
      <View className="flex-row gap-3">
        <StatTile label="Gathered" value={formatXp(mining.accruedXp)} color="xp" />
        <StatTile label="Rate" value={`${formatXp(mining.ratePerHour)}/h`} />
        <StatTile label="Full run" value={formatXp(mining.fullRunXp)} />
      </View>
      <MiningNotice />
    </ScrollScreen>
  );
}
