// Stand-in for the phone's text-size setting, which react-native-web ignores.
import { Dimensions, type TextProps } from 'react-native';

import { getPhoneState, subscribeToPhone } from './phoneState';

type Fiber = { memoizedProps: null | TextProps; return: Fiber | null };

const TEXT_SELECTOR = '[style*="font-size"], input, textarea';

/** Reads the limit from React's props, because react-native-web does not pass it to the DOM. */
function getMaximumScale(element: Element): number {
  const [, elementFiber] =
    Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  for (let fiber = elementFiber as Fiber | null; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function getFontScale(): number {
  return Number(getPhoneState().textScale);
}

function reportFontScale(): void {
  Object.assign(Dimensions.get('window'), { fontScale: getFontScale() });
}

/** Scales text when it is first rendered into root. */
export function simulateTextScale(root: Element): void {
  reportFontScale();
  subscribeToPhone('textScale', reportFontScale);
  Dimensions.addEventListener('change', reportFontScale);

  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    const fontScale = getFontScale();
    if (fontScale === 1) {
      return;
    }
    for (const element of root.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      if (!scaledElements.has(element)) {
        scaledElements.add(element);
        const scale = Math.min(fontScale, getMaximumScale(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = `calc(${fontSize} * ${scale})`;
        element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      }
    }
  }).observe(root, { childList: true, subtree: true });
}
