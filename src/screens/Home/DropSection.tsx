import { useHome } from '../../hooks/useHome';
import { usePhasedDrops } from '../../hooks/usePhasedDrops';
import { HomeDrop } from './HomeDrop';

/** Every open drop or, between drops, the next one. */
export function DropSection() {
  const drops = usePhasedDrops(useHome().drops);
  const openDrops = drops.filter(({ phase }) => phase !== 'upcoming');
  const visibleDrops = openDrops.length > 0 ? openDrops : drops.slice(0, 1);
  return visibleDrops.map(drop => <HomeDrop key={drop.id} drop={drop} />);
}
