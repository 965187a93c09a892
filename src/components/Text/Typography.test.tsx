import { render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

import { setWindow } from '../../../test/window';
import { Typography } from './Typography';

test.each([
  ['android', 1.25, 15],
  ['android', 2, undefined],
  ['ios', 2, 15],
])('on %s at fontScale=%d, micro text has lineHeight=%s', (os, fontScale, expectedLineHeight) => {
  jest.replaceProperty(Platform, 'OS', os);
  setWindow({ width: 390, fontScale });

  render(<Typography variant="micro">Home</Typography>);

  const { lineHeight } = StyleSheet.flatten(screen.getByText('Home').props.style);
  expect(lineHeight).toBe(expectedLineHeight);
});
