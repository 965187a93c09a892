import Svg, { Circle, Path } from 'react-native-svg';

import { Artwork } from '../../../components/Media/Artwork';
import { Crystal } from '../../../components/Media/Crystal';
import { palette } from '../../../theme/tokens';
import { IllustrationCanvas } from './IllustrationCanvas';
import { Layer } from './Layer';

export function MiningIllustration() {
  return (
    <IllustrationCanvas>
      <Layer left={45} top={45}>
        <Svg width={300} height={300} fill="none">
          <Circle cx={150} cy={150} r={142} stroke={palette.surfaceRaised} strokeWidth={10} />
          <Path
            d="M150 8 A142 142 0 1 1 8 150"
            stroke={palette.xp}
            strokeWidth={10}
            strokeLinecap="round"
          />
        </Svg>
      </Layer>
      <Layer left={78} top={66}>
        <Crystal size={234} isPulsing />
      </Layer>
      <Layer left={38} top={36} rotationDegrees={-10} floatDistance={6}>
        <Artwork name="flame" size={88} />
      </Layer>
      <Layer left={250} top={10} rotationDegrees={10} floatDistance={10}>
        <Artwork name="parachute" size={134} />
      </Layer>
      <Layer left={20} top={252} rotationDegrees={-8} floatDistance={-8}>
        <Artwork name="ticket" size={112} />
      </Layer>
      <Layer left={256} top={250} rotationDegrees={10} floatDistance={-6}>
        <Artwork name="trophy" size={118} />
      </Layer>
    </IllustrationCanvas>
  );
}
