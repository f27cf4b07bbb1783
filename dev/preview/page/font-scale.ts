import { Dimensions, type TextProps } from 'react-native';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

const TEXT_SELECTOR = 'div[dir], div[dir] span, h1, input, textarea';

/** react-native-web drops the font scaling props, so they are read from the owning components. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

/** Scales text as the phone's font size setting does. Call it before the first render. */
export function simulateFontScale(fontScale: number): void {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
      for (const property of ['fontSize', 'lineHeight'] as const) {
        // A value stays in calc() until React writes a new one.
        if (element.style[property].startsWith('calc')) continue;
        const scale = Math.min(fontScale, getMaxFontScale(element));
        element.style[property] = `calc(${getComputedStyle(element)[property]} * ${scale})`;
      }
    }
  }).observe(document.body, {
    childList: true,
    subtree: true,
    attributeFilter: ['class', 'style'],
  });
}
