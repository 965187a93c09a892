import { render, screen } from '@testing-library/react-native';

import { gradients } from '../../theme/tokens';
import { GradientView } from './GradientView';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 0.5 };

test('draws the colours from start to end', () => {
  render(<GradientView colors={gradients.prize} start={START} end={END} />);

  expect(screen.root.props).toMatchObject({
    colors: gradients.prize,
    startPoint: START,
    endPoint: END,
  });
});

test('does not intercept touches', () => {
  render(<GradientView colors={gradients.prize} start={START} end={END} />);

  expect(screen.root).toHaveProp('pointerEvents', 'none');
});
