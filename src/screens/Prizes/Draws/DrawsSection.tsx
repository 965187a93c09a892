import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/Feedback/EmptyState';
import { QueryContent } from '../../../components/Feedback/QueryContent';
import { SkeletonList } from '../../../components/Feedback/SkeletonList';
import { ScrollScreen } from '../../../components/Layout/ScrollScreen';
import { usePlayerNavigation } from '../../../hooks/useNavigators';
import type { PlayerDraw } from '../../../store/api/generatedApi';
import { CurrentDraw } from './CurrentDraw';
import { FairnessLink } from './FairnessLink';
import { useCurrentDraws } from './useDrawQueries';

interface DrawsSectionProps {
  header: ReactNode;
  onShowWinners(): void;
}

function sortByLargestPrize(draws: PlayerDraw[]): PlayerDraw[] {
  return [...draws].sort((first, second) => (second.prizeXp ?? 0) - (first.prizeXp ?? 0));
}

export function DrawsSection({ header, onShowWinners }: DrawsSectionProps) {
  const navigation = usePlayerNavigation();
  const drawsQuery = useCurrentDraws();
  return (
    <ScrollScreen header={header} query={drawsQuery}>
      <QueryContent query={drawsQuery} skeleton={<SkeletonList heights={[280, 72, 72]} />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              artwork="gift"
              title="No open draws"
              message="Hold on to your tickets. The next draw appears here as soon as it opens."
              action={{ label: 'See past winners', onPress: onShowWinners }}
            />
          ) : (
            <>
              {sortByLargestPrize(items).map((draw, index) => (
                <CurrentDraw
                  key={draw.id}
                  draw={draw}
                  isFeatured={index === 0}
                  onPress={() => navigation.navigate('DrawResult', { drawId: draw.id })}
                />
              ))}
              <FairnessLink onPress={() => navigation.navigate('OfficialRules')} />
            </>
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}
