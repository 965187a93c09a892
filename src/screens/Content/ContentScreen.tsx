import { View } from 'react-native';

import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ScrollScreen } from '../../components/Layout/ScrollScreen';
import { CONTENT_KINDS } from './contentKinds';
import type { ContentScreenProps } from './contentStack';
import { ContentTile } from './ContentTile';

export function ContentScreen({ navigation }: ContentScreenProps<'ContentMenu'>) {
  return (
    <ScrollScreen header={<ScreenHeader title="Content" />}>
      <View className="flex-row flex-wrap gap-3">
        {Object.values(CONTENT_KINDS).map(kind => (
          <ContentTile
            key={kind.title}
            kind={kind}
            onPress={() => navigation.navigate(kind.listRoute)}
          />
        ))}
      </View>
    </ScrollScreen>
  );
}
