import { View } from 'react-native';

import { Spinner } from '../../components/Feedback/Spinner';
import { GameCover } from '../../components/Media/GameCover';
import { Glow } from '../../components/Media/Glow';
import { Typography } from '../../components/Text/Typography';

interface GameLoadingProps {
  coverUrl: string | null;
}

/** Covers its parent. */
export function GameLoading({ coverUrl }: GameLoadingProps) {
  return (
    <View className="absolute inset-0 items-center justify-center gap-2 overflow-hidden bg-canvas px-gutter">
      <View className="mb-5">
        <Glow className="-inset-24" />
        <GameCover coverUrl={coverUrl} className="aspect-[4/3] w-56 rounded-feature" />
      </View>
      <Typography variant="subtitle" className="text-center">
        Getting your game ready
      </Typography>
      <Typography color="contentMuted" className="mb-3 text-center">
        The timer starts once it has loaded.
      </Typography>
      <Spinner />
    </View>
  );
}
