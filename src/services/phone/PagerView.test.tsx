import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { PagerView } from './PagerView';

const mockSetPage = jest.fn();
const onPageChange = jest.fn();

// The library ships no mock, so its JavaScript runs over a mock of the native view.
jest.mock('react-native-pager-view/src/PagerViewNativeComponent', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  Commands: { setPage: (_view: unknown, pageIndex: number) => mockSetPage(pageIndex) },
}));

function createPager(pageIndex: number): ReactElement {
  return (
    <PagerView pageIndex={pageIndex} onPageChange={onPageChange}>
      <Text>Players</Text>
      <Text>Teams</Text>
    </PagerView>
  );
}

function emitPageSelected(position: number): void {
  fireEvent(screen.root, 'pageSelected', { nativeEvent: { position } });
}

beforeEach(() => jest.clearAllMocks());

test('opens on pageIndex', () => {
  render(createPager(1));

  expect(screen.root).toHaveProp('initialPage', 1);
});

test('scrolls when pageIndex changes', () => {
  render(createPager(0));

  screen.rerender(createPager(1));

  expect(mockSetPage.mock.calls).toEqual([[1]]);
});

test('reports the page that a swipe selects', () => {
  render(createPager(0));

  emitPageSelected(1);

  expect(onPageChange).toHaveBeenCalledWith(1);
});

test('does not report a page that the caller selected', () => {
  render(createPager(0));
  screen.rerender(createPager(1));

  emitPageSelected(1);

  expect(onPageChange).not.toHaveBeenCalled();
});

test('does not scroll again to the page that a swipe selected', () => {
  render(createPager(0));
  emitPageSelected(1);

  screen.rerender(createPager(1));

  expect(mockSetPage).not.toHaveBeenCalled();
});
