import { Image } from 'react-native';

import gemMergeCover from '../../../assets/images/cover-gem-merge.png';
import neonSnakeCover from '../../../assets/images/cover-neon-snake.png';
import skyStackCover from '../../../assets/images/cover-sky-stack.png';
import { Artwork } from '../../../components/Media/Artwork';
import { radii } from '../../../theme/tokens';
import { IllustrationCanvas } from './IllustrationCanvas';
import { Layer } from './Layer';

const BACK_COVER_STYLE = { width: 208, height: 156, borderRadius: radii.feature };
const FRONT_COVER_STYLE = { width: 252, height: 189, borderRadius: radii.feature };

export function GamesIllustration() {
  return (
    <IllustrationCanvas>
      <Layer left={16} top={32} rotationDegrees={-14}>
        <Image source={neonSnakeCover} style={BACK_COVER_STYLE} />
      </Layer>
      <Layer left={166} top={66} rotationDegrees={12}>
        <Image source={skyStackCover} style={BACK_COVER_STYLE} />
      </Layer>
      <Layer left={66} top={180} rotationDegrees={-4} floatDistance={-4}>
        <Image source={gemMergeCover} style={FRONT_COVER_STYLE} />
      </Layer>
      <Layer left={20} top={230} floatDistance={8}>
        <Artwork name="xp" size={38} />
      </Layer>
      <Layer left={284} top={306} floatDistance={-8}>
        <Artwork name="xp" size={66} />
      </Layer>
    </IllustrationCanvas>
  );
}
