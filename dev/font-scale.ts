import { Dimensions } from 'react-native';

type Fiber = { return: Fiber | null; memoizedProps: { maxFontSizeMultiplier?: number } | null };

/** Browsers drop `maxFontSizeMultiplier`, so it is read from the React element. */
function findScaleLimit(element: HTMLElement): number {
  const [, fiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  for (let node = fiber as Fiber | null; node; node = node.return) {
    const limit = node.memoizedProps?.maxFontSizeMultiplier;
    if (limit) return limit;
  }
  return Infinity;
}

/** Imitates a phone's text size setting, which browsers lack. */
export function applyFontScale(fontScale: number): void {
  const setDimensions = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  setDimensions();
  Dimensions.addEventListener('change', setDimensions);

  new MutationObserver(() => {
    const selector = ':is([dir=auto], [dir=auto] span, input, textarea):not([data-scaled])';
    for (const element of document.body.querySelectorAll<HTMLElement>(selector)) {
      const scale = Math.min(fontScale, findScaleLimit(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document.body, { childList: true, subtree: true });
}
