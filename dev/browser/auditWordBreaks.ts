import type { Page } from 'playwright-core';

/** Lists the words of the interface that wrap in their middle. Data, which is monospace, may. */
export function auditWordBreaks(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const problems = new Set<string>();
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement;
      if (!element || element.closest('[aria-hidden="true"]')) continue;
      if (!getComputedStyle(element).fontFamily.includes('Inter')) continue;
      // Longer runs of letters, and those in an address or a path, are users' text.
      const words = node.textContent?.matchAll(
        /(?<!\S)\p{L}{2,16}(?=[.,:?]?(\s|$))/gu,
      );
      for (const { 0: word, index } of words ?? []) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = Array.from(range.getClientRects(), ({ top }) => top);
        if (new Set(lineTops).size > 1)
          problems.add(`"${word}" breaks across lines`);
      }
    }
    return [...problems];
  });
}
