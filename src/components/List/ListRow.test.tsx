import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { ListRow } from './ListRow';

test.each([
  [1, 2],
  [2, undefined],
])('at fontScale=%i the line limit of the title is %s', (fontScale, expectedLineLimit) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  render(<ListRow title="Crystal drop · 25 XP" />);

  expect(screen.getByText('Crystal drop · 25 XP').props.numberOfLines).toBe(expectedLineLimit);
});
