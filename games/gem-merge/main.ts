import coverUrl from '../../src/assets/images/cover-gem-merge.png';
import { launchGame } from '../shared/shell/launchGame';
import { GemMergeScene } from './GemMergeScene';

void launchGame({
  slug: 'gem-merge',
  coverUrl,
  instructions: [
    'Swipe to slide all the gems.',
    'Two of a kind merge into one.',
    'Aim for the 2048 gem.',
  ],
  background: { start: '#8B35C9', end: '#2E0D55', glow: '#D9B0FF73' },
  Scene: GemMergeScene,
});
