import { View } from 'react-native';

import { Card } from '../../components/Card/Card';
import { Artwork } from '../../components/Media/Artwork';
import { GradientFill } from '../../components/Media/GradientFill';
import { Typography } from '../../components/Text/Typography';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ContentKind } from './contentKinds';

interface ContentTileProps {
  kind: ContentKind;
  onPress(): void;
}

export function ContentTile({ kind, onPress }: ContentTileProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card
      className={`grow gap-2.5 p-2 ${isLargeText ? 'basis-full' : 'basis-[40%]'}`}
      onPress={onPress}
    >
      <View
        className={`items-center justify-center overflow-hidden rounded-input ${isLargeText ? 'h-24' : 'aspect-[4/3]'}`}
      >
        <GradientFill name={kind.gradient} />
        <View className="absolute -bottom-12 -right-8 h-24 w-24 rounded-full bg-content/10" />
        <Artwork name={kind.artwork} size={80} />
      </View>
      <View className="px-1.5 pb-1.5">
        <Typography variant="heading">{kind.title}</Typography>
        <Typography variant="caption" color="contentMuted">
          {kind.description}
        </Typography>
      </View>
    </Card>
  );
}
