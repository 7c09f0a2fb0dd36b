import type { Page } from '@playwright/test';

/** Describes each visible word that is split over lines, cut off, or drawn over another. */
export function listTextLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1.5;
    const faults = new Set<string>();
    const measuredWords: { word: string; box: DOMRect; layer: Element | undefined }[] = [];

    function listAncestors(element: Element | null): Element[] {
      return element ? [element, ...listAncestors(element.parentElement)] : [];
    }

    function isScrollView(element: Element): boolean {
      return /auto|scroll/.test(getComputedStyle(element).overflow);
    }

    /** The effect of `numberOfLines`, which ends the text with an ellipsis. */
    function hasLineLimit(element: Element): boolean {
      return getComputedStyle(element).textOverflow === 'ellipsis';
    }

    function containsBox(element: Element, box: DOMRect): boolean {
      const { left, right, top, bottom } = element.getBoundingClientRect();
      const overflows = [left - box.left, box.right - right, top - box.top, box.bottom - bottom];
      return Math.max(...overflows) < TOLERANCE_PX;
    }

    function hasOverlap(first: DOMRect, second: DOMRect): boolean {
      const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
      const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
      return Math.min(width, height) > TOLERANCE_PX;
    }

    function checkWord(range: Range, ancestors: Element[]): void {
      const word = range.toString();
      const lineBoxes = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (lineBoxes.length === 0) return;
      // A range is as high as the font's ascent and descent; the letters fill its middle half.
      const { x, y, width, height } = lineBoxes[0];
      const box = new DOMRect(x, y + height / 4, width, height / 2);
      const limitedText = ancestors.find(hasLineLimit);
      if (limitedText && !containsBox(limitedText, box)) {
        const isFirstWord = limitedText.textContent.startsWith(word) && range.startOffset === 0;
        if (isFirstWord || limitedText.matches('h1')) faults.add(`"${word}" is truncated`);
        return;
      }
      if (lineBoxes.some((lineBox) => lineBox.y !== y)) faults.add(`"${word}" is split`);

      const layer = ancestors.find(isScrollView);
      const containers = layer ? ancestors.slice(0, ancestors.indexOf(layer)) : ancestors;
      const hasVisibleEdge = (element: Element) => {
        const { overflow, backgroundColor } = getComputedStyle(element);
        return overflow === 'hidden' || backgroundColor !== 'rgba(0, 0, 0, 0)';
      };
      const boundaries = [...containers.filter(hasVisibleEdge), ...containers.slice(-1)];
      if (boundaries.some((element) => !containsBox(element, box)))
        faults.add(`"${word}" overflows`);

      const other = measuredWords.find((item) => item.layer === layer && hasOverlap(item.box, box));
      if (other) faults.add(`"${word}" overlaps "${other.word}"`);
      measuredWords.push({ word, box, layer });
    }

    const root = document.querySelector('[aria-modal=true]') ?? document.body;
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (!node.parentElement?.checkVisibility({ visibilityProperty: true })) continue;
      const ancestors = listAncestors(node.parentElement);
      // An email address has no break opportunity and can be wider than any screen.
      const text = String(node.textContent).replace(/\S+@\S+/g, ({ length }) => ' '.repeat(length));
      for (const { index, 0: word } of text.matchAll(/\d[\d.,:-]*\d|[\p{L}\d]+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        checkWord(range, ancestors);
      }
    }
    return [...faults];
  });
}
