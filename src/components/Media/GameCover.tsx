import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import { useState } from 'react';
import { Image, View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { palette } from '../../theme/tokens';
import { resolveGameUrl } from '../../utils/resolveGameUrl';
import { Glow } from './Glow';
import { GradientFill } from './GradientFill';

interface GameCoverProps {
  coverUrl: string | null;
  /** Size and position. */
  className: string;
}

/** Shows the default cover when a game has none, or when its image fails to load. */
export function GameCover({ coverUrl, className }: GameCoverProps) {
  const { apiUrl } = useServices();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <View aria-hidden className={`overflow-hidden bg-surfaceRaised ${className}`}>
      {coverUrl !== null && coverUrl !== failedUrl ? (
        <Image
          source={{ uri: resolveGameUrl(apiUrl, coverUrl) }}
          resizeMode="cover"
          style={{ width: '100%', height: '100%' }}
          onError={() => setFailedUrl(coverUrl)}
        />
      ) : (
        <View className="flex-1 items-center justify-center">
          <GradientFill name="violet" />
          <Glow className="inset-0" color="brandBright" opacity={0.6} />
          <View className="-rotate-12 rounded-card border border-content/25 bg-content/10 p-3">
            <Gamepad2 size={42} color={palette.brandPale} />
          </View>
        </View>
      )}
    </View>
  );
}
