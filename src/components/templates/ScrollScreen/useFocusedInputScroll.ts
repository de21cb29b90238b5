import { type ComponentProps, type ComponentRef, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, TextInput } from 'react-native';

/** Room for the label above an input and for the error below it. */
const INPUT_MARGIN = 44;

/**
 * Returns props that make a ScrollView reveal its focused input once the keyboard has reduced its
 * height. iOS does not do this for a multiline input.
 */
export function useFocusedInputScroll(): ComponentProps<typeof ScrollView> {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewportRef = useRef({ height: 0, top: 0 });

  useEffect(() => {
    function revealInput(_left: number, top: number, _width: number, height: number): void {
      const bottomOffset = top + height + INPUT_MARGIN - viewportRef.current.height;
      const offset = Math.min(top - INPUT_MARGIN, bottomOffset);
      if (offset > viewportRef.current.top) {
        scrollViewRef.current?.scrollTo({ y: offset });
      }
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const content = scrollViewRef.current?.getInnerViewRef();
      if (content) {
        // The measurement fails for an input of another screen or of a sheet.
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          content,
          revealInput,
          () => undefined,
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return {
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      viewportRef.current.top = nativeEvent.contentOffset.y;
    },
    ref: scrollViewRef,
  };
}
