import { QueryContent } from '../../components/Feedback/QueryContent';
import { SkeletonList } from '../../components/Feedback/SkeletonList';
import { SearchField } from '../../components/Input/SearchField';
import { ScreenFrame } from '../../components/Layout/ScreenFrame';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useSearchText } from '../../hooks/useSearchText';
import { useSearchPlayersQuery } from '../../store/api/generatedApi';
import { SearchResults } from './SearchResults';

export function PlayerSearchScreen() {
  const { searchText, debouncedText, setSearchText } = useSearchText();
  const query = useSearchPlayersQuery({ search: debouncedText });

  return (
    <ScreenFrame header={<ScreenHeader title="Players" />} query={query}>
      <SearchField
        label="Find a player"
        placeholder="Name, e-mail or code"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ScrollContent query={query}>
        <QueryContent query={query} skeleton={<SkeletonList heights={[72, 72, 72, 72]} />}>
          {result => (
            <SearchResults
              result={result}
              isFiltered={debouncedText !== ''}
              onClear={() => setSearchText('')}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </ScreenFrame>
  );
}
