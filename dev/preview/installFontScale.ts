import { Dimensions } from 'react-native';

/** The part of a React fiber that leads to the props of an element's components. */
interface Fiber {
  return: Fiber | null;
  memoizedProps: {
    maxFontSizeMultiplier?: number;
    allowFontScaling?: boolean;
  } | null;
}

/** react-native-web drops `maxFontSizeMultiplier`, so the DOM does not show it. */
function findMaxFontScale(element: Element): number | undefined {
  const entry = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  );
  let fiber = (entry?.[1] ?? null) as Fiber | null;
  while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) {
    fiber = fiber.return;
  }
  const props = fiber?.memoizedProps;
  return props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
}

function scaleTexts(fontScale: number): void {
  const texts = document.querySelectorAll<HTMLElement>(
    ':is([dir], input, textarea):not([style*="text-size-adjust"])',
  );
  for (const text of texts) {
    const scale = Math.min(fontScale, findMaxFontScale(text) ?? fontScale);
    text.style.setProperty('text-size-adjust', `${scale * 100}%`);
  }
}

/** Emulates the system's text size in mobile Chromium. react-native-web always reports 1. */
export function installFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  // Mutated, because `useWindowDimensions` needs a stable object.
  Dimensions.get = (dimension) =>
    Object.assign(getDimensions(dimension), { fontScale });
  new MutationObserver(() => scaleTexts(fontScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
