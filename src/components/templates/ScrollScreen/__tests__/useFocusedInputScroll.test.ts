import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';

import { useFocusedInputScroll } from '../useFocusedInputScroll';

const CONTENT_VIEW = {};

/** Attaches the hook to a scroll view that the keyboard has reduced to a height of 400. */
function renderScrollView({ scrollOffset = 0 } = {}) {
  const scrollTo = jest.fn();
  const { result, unmount } = renderHook(useFocusedInputScroll);
  const { onLayout, onScroll, ref } = result.current;
  ref.current = { getInnerViewRef: () => CONTENT_VIEW, scrollTo };
  onLayout({ nativeEvent: { layout: { height: 400 } } });
  onScroll({ nativeEvent: { contentOffset: { y: scrollOffset } } });
  return { scrollTo, unmount };
}

function showKeyboard(focusedInput) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput);
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } });
}

/** Like React Native, measureLayout fails unless relativeView is an ancestor of the input. */
function buildInput({ ancestorView = CONTENT_VIEW, height = 50, top }) {
  return {
    measureLayout: (relativeView, onSuccess, onFailure) =>
      relativeView === ancestorView ? onSuccess(20, top, 350, height) : onFailure(),
  };
}

it('scrolls a covered input and the margin for its error above the keyboard', () => {
  const { scrollTo } = renderScrollView();

  showKeyboard(buildInput({ top: 500 }));

  expect(scrollTo.mock.calls).toEqual([[{ y: 194 }]]);
});

it('keeps the label of an input that is taller than the viewport visible', () => {
  const { scrollTo } = renderScrollView();

  showKeyboard(buildInput({ height: 900, top: 500 }));

  expect(scrollTo.mock.calls).toEqual([[{ y: 456 }]]);
});

it.each([
  { scrollOffset: 0, top: 100 },
  { scrollOffset: 300, top: 500 },
])('does not scroll to a visible input at $top from $scrollOffset', ({ scrollOffset, top }) => {
  const { scrollTo } = renderScrollView({ scrollOffset });

  showKeyboard(buildInput({ top }));

  expect(scrollTo).not.toHaveBeenCalled();
});

it('ignores an input of another screen', () => {
  const { scrollTo } = renderScrollView();

  showKeyboard(buildInput({ ancestorView: {}, top: 500 }));

  expect(scrollTo).not.toHaveBeenCalled();
});

it('ignores a keyboard without a focused input', () => {
  const { scrollTo } = renderScrollView();

  showKeyboard(null);

  expect(scrollTo).not.toHaveBeenCalled();
});

it('stops listening when it unmounts', () => {
  const { scrollTo, unmount } = renderScrollView();
  unmount();

  showKeyboard(buildInput({ top: 500 }));

  expect(scrollTo).not.toHaveBeenCalled();
});
