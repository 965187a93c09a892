import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';

export function CrashFallback({ resetErrorBoundary }: FallbackProps) {
  return (
    <View className="flex-1 bg-canvas px-gutter">
      <EmptyState
        artwork="crackedGem"
        title="Something broke"
        message="Your XP and tickets are safe: they are kept on our server."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </View>
  );
}
