import coverUrl from '../../src/assets/images/cover-sky-stack.png';
import { launchGame } from '../shared/shell/launchGame';
import { SkyStackScene } from './SkyStackScene';

void launchGame({
  slug: 'sky-stack',
  coverUrl,
  instructions: [
    'Tap to drop the sliding block.',
    'Any overhang is sliced off.',
    'Perfect streaks grow it back.',
  ],
  background: { start: '#2F8FE0', end: '#1B1560', glow: '#A8DEFF73' },
  Scene: SkyStackScene,
});
