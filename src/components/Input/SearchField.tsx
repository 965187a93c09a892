import Search from 'lucide-react-native/icons/search';
import { View } from 'react-native';

import { TextField, type TextFieldProps } from './TextField';

const SEARCH_MAX_LENGTH = 320;

/** Stays fixed between a screen's header and its results. */
export function SearchField(fieldProps: TextFieldProps) {
  return (
    <View className="px-gutter pb-3.5">
      <TextField
        icon={Search}
        maxLength={SEARCH_MAX_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        {...fieldProps}
      />
    </View>
  );
}
