import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { QueryContent } from '../../components/Feedback/QueryContent';
import { SkeletonList } from '../../components/Feedback/SkeletonList';
import { TextField } from '../../components/Input/TextField';
import { ScreenFrame } from '../../components/Layout/ScreenFrame';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollContent } from '../../components/Layout/ScrollContent';
import { useSearchPlayersQuery } from '../../store/api/generatedApi';
import { SearchResults } from './SearchResults';

const SEARCH_MAX_LENGTH = 320;
const SEARCH_DEBOUNCE_MS = 200;

export function PlayerSearchScreen() {
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const query = useSearchPlayersQuery({ search });

  return (
    <ScreenFrame header={<ScreenHeader title="Players" />} query={query}>
      <View className="px-gutter pb-3.5">
        <TextField
          label="Find a player"
          placeholder="Name, e-mail or code"
          icon={Search}
          value={searchText}
          maxLength={SEARCH_MAX_LENGTH}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={setSearchText}
        />
      </View>
      <ScrollContent query={query}>
        <QueryContent query={query} skeleton={<SkeletonList heights={[72, 72, 72, 72]} />}>
          {result => (
            <SearchResults
              result={result}
              isFiltered={search !== ''}
              onClear={() => setSearchText('')}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </ScreenFrame>
  );
}
