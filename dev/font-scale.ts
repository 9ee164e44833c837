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

const TEXT_SELECTOR = ':is([dir=auto], [dir=auto] span, input, textarea)';

function scaleNewTexts(fontScale: number): void {
  for (const element of document.querySelectorAll<HTMLElement>(
    `${TEXT_SELECTOR}:not([data-scaled])`,
  )) {
    const scale = Math.min(fontScale, findScaleLimit(element));
    if (scale === 1) continue;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.dataset.scaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

function resetScaledTexts(): void {
  for (const element of document.querySelectorAll<HTMLElement>('[data-scaled]')) {
    delete element.dataset.scaled;
    element.style.fontSize = '';
    element.style.lineHeight = '';
  }
}

/** Imitates a phone's text size setting, which browsers lack. */
export function applyFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', () => {
    Dimensions.get('window').fontScale = fontScale;
    // Another window size can select other text styles and limits, once React has rendered it.
    requestIdleCallback(() => {
      resetScaledTexts();
      scaleNewTexts(fontScale);
    });
  });
  new MutationObserver(() => scaleNewTexts(fontScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
