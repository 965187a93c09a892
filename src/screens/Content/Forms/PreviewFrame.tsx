import Eye from 'lucide-react-native/icons/eye';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Typography } from '../../../components/Text/Typography';
import { palette } from '../../../theme/tokens';

/** Shows a player's card without its behaviour. Screen readers skip it: it repeats the fields. */
export function PreviewFrame({ children }: PropsWithChildren) {
  return (
    <View aria-hidden className="pointer-events-none gap-2 border-b border-outline pb-4">
      <View className="flex-row items-center gap-1.5">
        <Eye size={15} color={palette.xp} />
        <Typography variant="captionStrong" color="xp">
          What players see
        </Typography>
      </View>
      {children}
    </View>
  );
}
