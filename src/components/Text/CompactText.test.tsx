import { render, screen } from '@testing-library/react-native';

import { setWindow } from '../../../test/window';
import { CompactText } from './CompactText';
import { Typography } from './Typography';

// React Native treats a limit below 1 as no limit.
test.each([
  [280, 1],
  [320, 1],
  [384, 1.2],
  [600, 1.3],
])('at width=%i, a full-width bar has maxFontSizeMultiplier=%d', (width, expectedMultiplier) => {
  setWindow({ width, fontScale: 2 });

  render(
    <CompactText isFullWidth>
      <Typography>Games</Typography>
    </CompactText>,
  );

  expect(screen.getByText('Games')).toHaveProp('maxFontSizeMultiplier', expectedMultiplier);
});
