import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { setWindow } from '../../../test/window';
import { CompactText } from '../Text/CompactText';
import { RowLayout } from './RowLayout';

const ROW = (
  <RowLayout leading={<Text>Icon</Text>} trailing={<Text>25 XP</Text>}>
    <Text>Crystal drop</Text>
  </RowLayout>
);

test('a row keeps its image while the text fits beside it', () => {
  setWindow({ width: 390, fontScale: 1.3 });

  render(ROW);

  expect(screen.getByText('Icon')).toBeOnTheScreen();
});

test('a row with large text omits its image', () => {
  setWindow({ width: 390, fontScale: 2 });

  render(ROW);

  expect(screen.queryByText('Icon')).toBeNull();
});

test('a row with large text keeps its value', () => {
  setWindow({ width: 390, fontScale: 2 });

  render(ROW);

  expect(screen.getByText('25 XP')).toBeOnTheScreen();
});

test('a row inside CompactText keeps its image', () => {
  setWindow({ width: 390, fontScale: 2 });

  render(<CompactText>{ROW}</CompactText>);

  expect(screen.getByText('Icon')).toBeOnTheScreen();
});
