import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text, TextInput } from 'react-native';

import { ScrollContent } from './ScrollContent';
import { ScrollInsetContext } from './ScrollInsetContext';

function renderScrollView() {
  render(
    <ScrollInsetContext value={34}>
      <ScrollContent>
        <Text>Content</Text>
      </ScrollContent>
    </ScrollInsetContext>,
  );
  return screen.UNSAFE_getByType(ScrollView);
}

/** Returns the mock of the ScrollView's `scrollTo`. */
function openKeyboard({ fieldTop, viewportHeight }) {
  const scrollView = renderScrollView();
  // The preset's ScrollView mock does not attach this ref.
  scrollView.props.innerViewRef.current = {};
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, fieldTop, 300, 54),
  });
  const scrollTo = scrollView.instance.scrollTo.mockClear();
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
  return scrollTo;
}

test('the content ends above the home indicator', () => {
  expect(renderScrollView().props.contentContainerStyle).toMatchObject({
    paddingLeft: 20,
    paddingBottom: 54,
  });
});

test('a field that the keyboard covers is scrolled into view', () => {
  const scrollTo = openKeyboard({ fieldTop: 400, viewportHeight: 300 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 218 });
});

test('a field that stays visible causes no scrolling', () => {
  const scrollTo = openKeyboard({ fieldTop: 100, viewportHeight: 300 });

  expect(scrollTo).not.toHaveBeenCalled();
});
