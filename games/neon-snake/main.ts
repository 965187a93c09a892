import coverUrl from '../../src/assets/images/cover-neon-snake.png';
import { launchGame } from '../shared/shell/launchGame';
import { NeonSnakeScene } from './NeonSnakeScene';

void launchGame({
  slug: 'neon-snake',
  coverUrl,
  instructions: [
    'Swipe anywhere to turn.',
    'Eat gems. Gold ones fade fast.',
    'Dodge walls, spikes and tail.',
  ],
  background: { start: '#0F7254', end: '#081F2E', glow: '#25C28A73' },
  Scene: NeonSnakeScene,
});
