import type { ReactNode } from 'react';

import { QueryContent } from '../../../components/Feedback/QueryContent';
import { SkeletonList } from '../../../components/Feedback/SkeletonList';
import { ScrollScreen } from '../../../components/Layout/ScrollScreen';
import { useListDropsQuery } from '../../../store/api/generatedApi';
import { DropList } from './DropList';

interface DropsSectionProps {
  header: ReactNode;
  onShowDraws(): void;
}

export function DropsSection({ header, onShowDraws }: DropsSectionProps) {
  const dropsQuery = useListDropsQuery();
  return (
    <ScrollScreen header={header} query={dropsQuery}>
      <QueryContent query={dropsQuery} skeleton={<SkeletonList heights={[280, 70, 70]} />}>
        {({ items }) => <DropList drops={items} onShowDraws={onShowDraws} />}
      </QueryContent>
    </ScrollScreen>
  );
}
