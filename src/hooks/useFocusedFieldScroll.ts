import { type RefObject, useRef } from 'react';
import { type ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

/** Leaves room for the hint or error below a field. */
const FIELD_BOTTOM_MARGIN = 64;

/**
 * Returns the ScrollView props that keep the focused field visible when the keyboard shortens the
 * view or the field grows. iOS does not scroll for either.
 */
export function useFocusedFieldScroll(): ScrollViewProps & { ref: RefObject<ScrollView | null> } {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  function scrollToFocusedField(): void {
    if (contentRef.current === null) {
      return;
    }
    // The callback is not called for a field outside the content, such as one in a footer.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const requiredOffset = top + height + FIELD_BOTTOM_MARGIN - viewportRef.current.height;
        const offset = Math.min(requiredOffset, top);
        if (offset > viewportRef.current.top) {
          scrollViewRef.current?.scrollTo({ y: offset });
        }
      },
    );
  }

  return {
    ref: scrollViewRef,
    innerViewRef: contentRef as RefObject<View>,
    scrollEventThrottle: 16,
    onContentSizeChange: scrollToFocusedField,
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
      scrollToFocusedField();
    },
    onScroll({ nativeEvent }) {
      viewportRef.current.top = nativeEvent.contentOffset.y;
    },
  };
}
