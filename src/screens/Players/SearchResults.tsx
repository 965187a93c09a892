import { Card } from '../../components/Card/Card';
import { EmptyState } from '../../components/Feedback/EmptyState';
import { Notice } from '../../components/Feedback/Notice';
import { SectionHeader } from '../../components/Layout/SectionHeader';
import type { PlayerSearchResult } from '../../store/api/generatedApi';
import { PlayerRow } from './PlayerRow';

interface SearchResultsProps {
  result: PlayerSearchResult;
  isFiltered: boolean;
  onClear(): void;
}

export function SearchResults({ result, isFiltered, onClear }: SearchResultsProps) {
  const { items, isTruncated } = result;
  if (items.length === 0) {
    return (
      <EmptyState
        artwork="crystal"
        title="No one found"
        message="Try the start of a name, a full referral code or a full e-mail address."
        action={{ label: 'Clear search', onPress: onClear }}
      />
    );
  }
  return (
    <>
      <SectionHeader title={isFiltered ? 'Matches' : 'Newest players'} />
      <Card className="px-3.5 py-1.5">
        {items.map(player => (
          <PlayerRow key={player.id} player={player} />
        ))}
      </Card>
      {isTruncated && (
        <Notice message={`These are the first ${items.length}. Type more to narrow the list.`} />
      )}
    </>
  );
}
