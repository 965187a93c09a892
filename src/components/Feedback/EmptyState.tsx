import { View } from 'react-native';

import type { ArtworkName } from '../../assets/images';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { Button, type ButtonProps } from '../Button/Button';
import { Artwork } from '../Media/Artwork';
import { Glow } from '../Media/Glow';
import { Typography } from '../Text/Typography';

interface EmptyStateProps {
  artwork: ArtworkName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ artwork, title, message, action }: EmptyStateProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <View
      className={`grow items-center justify-center gap-2 px-3 ${isShortWindow ? 'py-1' : 'py-8'}`}
    >
      <View className="mb-2">
        <Glow className="-inset-12" />
        <Artwork name={artwork} size={isShortWindow ? 80 : 112} />
      </View>
      <Typography role="heading" variant="subtitle" className="text-center">
        {title}
      </Typography>
      <Typography color="contentMuted" className="max-w-[290px] text-center">
        {message}
      </Typography>
      {action && <Button variant="outline" size="medium" className="mt-3 min-w-36" {...action} />}
    </View>
  );
}
