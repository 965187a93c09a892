import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CompactText } from '../../components/Text/CompactText';

/** The last child of a ScreenFrame. Its background extends under the home indicator. */
export function PinnedPanel({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <CompactText>
      <View
        role="region"
        aria-label="Your rank"
        className="-mx-px gap-1.5 rounded-t-feature border border-b-0 border-brandBright/70 bg-surfaceRaised px-gutter pt-2"
        style={{ marginBottom: -insets.bottom, paddingBottom: Math.max(insets.bottom, 10) }}
      >
        {children}
      </View>
    </CompactText>
  );
}
