import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import { useServerClock } from '../../hooks/useServerClock';
import { palette } from '../../theme/tokens';
import { formatAge } from '../../utils/formatTimes';
import { CompactText } from '../Text/CompactText';
import { Typography } from '../Text/Typography';

interface OfflineBannerProps {
  /** RTK Query's `fulfilledTimeStamp`, which it reads from `Date.now()`. */
  updatedEpochMs: number | undefined;
}

export function OfflineBanner({ updatedEpochMs }: OfflineBannerProps) {
  const ageLabel = useServerClock(() =>
    updatedEpochMs === undefined
      ? ''
      : `Last updated ${formatAge((Date.now() - updatedEpochMs) / 1000)}`,
  );
  return (
    <CompactText>
      <View
        aria-live="polite"
        className="mx-gutter mb-1 mt-2 flex-row flex-wrap items-center gap-x-2 rounded-input bg-surfaceRaised px-3 py-2.5"
      >
        <WifiOff size={17} color={palette.xp} />
        <Typography variant="smallStrong" className="grow">
          You're offline
        </Typography>
        <Typography variant="caption" color="contentMuted">
          {ageLabel}
        </Typography>
      </View>
    </CompactText>
  );
}
