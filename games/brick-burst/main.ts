import coverUrl from '../../src/assets/images/cover-brick-burst.png';
import { launchGame } from '../shared/shell/launchGame';
import { BrickBurstScene } from './BrickBurstScene';

void launchGame({
  slug: 'brick-burst',
  coverUrl,
  instructions: [
    'Drag to move, let go to launch.',
    'Hit star bricks for a blast.',
    'Catch falling gems for a boost.',
  ],
  background: { start: '#B8327F', end: '#3A0E45', glow: '#FF73C373' },
  Scene: BrickBurstScene,
});
