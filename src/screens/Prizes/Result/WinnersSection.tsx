import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/Feedback/EmptyState';
import { ScreenFrame } from '../../../components/Layout/ScreenFrame';
import { PagedList } from '../../../components/List/PagedList';
import { usePastDrawPagesInfiniteQuery } from '../../../store/api/pastDrawPages';
import { WinnerRow } from './WinnerRow';

interface WinnersSectionProps {
  header: ReactNode;
  onShowDraws(): void;
}

export function WinnersSection({ header, onShowDraws }: WinnersSectionProps) {
  const drawsQuery = usePastDrawPagesInfiniteQuery();
  return (
    <ScreenFrame header={header} query={drawsQuery}>
      <PagedList
        query={drawsQuery}
        renderItem={draw => <WinnerRow draw={draw} />}
        emptyState={
          <EmptyState
            artwork="trophy"
            title="No winners yet"
            message="Every draw's result appears here, with the proof behind it."
            action={{ label: 'See the draws', onPress: onShowDraws }}
          />
        }
      />
    </ScreenFrame>
  );
}
