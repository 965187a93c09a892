import Zap from 'lucide-react-native/icons/zap';

import { DropRow } from '../../../components/Card/DropRow';
import { EmptyState } from '../../../components/Feedback/EmptyState';
import { Notice } from '../../../components/Feedback/Notice';
import { SectionHeader } from '../../../components/Layout/SectionHeader';
import { type DropPhase, usePhasedDrops } from '../../../hooks/usePhasedDrops';
import type { PlayerDrop } from '../../../store/api/generatedApi';
import { LiveDrop } from './LiveDrop';

interface DropListProps {
  drops: PlayerDrop[];
  onShowDraws(): void;
}

export function DropList({ drops, onShowDraws }: DropListProps) {
  const phasedDrops = usePhasedDrops(drops);
  const filterDrops = (...phases: DropPhase[]) =>
    phasedDrops.filter(({ phase }) => phases.includes(phase));
  const upcomingDrops = filterDrops('upcoming');

  if (phasedDrops.length === 0) {
    return (
      <EmptyState
        artwork="parachute"
        title="No drops right now"
        message="Free XP and tickets land here. The next drop appears as soon as it's on its way."
        action={{ label: 'See the draws', onPress: onShowDraws }}
      />
    );
  }
  return (
    <>
      {filterDrops('live').map(drop => (
        <LiveDrop key={drop.id} drop={drop} />
      ))}
      {filterDrops('grabbed', 'exhausted').map(drop => (
        <DropRow key={drop.id} drop={drop} phase={drop.phase} />
      ))}
      {upcomingDrops.length > 0 && <SectionHeader title="Coming up" />}
      {upcomingDrops.map(drop => (
        <DropRow key={drop.id} drop={drop} phase={drop.phase} />
      ))}
      <Notice icon={Zap} message="Drops are free. Everyone gets one grab, while they last." />
    </>
  );
}
