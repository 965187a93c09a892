import { Image } from 'react-native';

import { ARTWORK_IMAGES, type ArtworkName } from '../../assets/images';

interface ArtworkProps {
  name: ArtworkName;
  size: number;
}

export function Artwork({ name, size }: ArtworkProps) {
  return (
    <Image
      aria-hidden
      source={ARTWORK_IMAGES[name]}
      resizeMode="contain"
      style={{ width: size, height: size }}
    />
  );
}
