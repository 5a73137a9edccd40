import type { Page } from '@playwright/test';

/** Texts that leave the screen or their box, figures that are cut, and words or figures split over two lines. */
export const layoutFaults = (page: Page) =>
  page.locator('[dir=auto]:visible').evaluateAll(texts => {
    function isSplit(node: Node, { 0: word, index }: RegExpExecArray) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return (
        new Set([...range.getClientRects()].map(({ top }) => top)).size > 1
      );
    }

    function faultOf(text: Element) {
      const box = text.getBoundingClientRect();
      const parent = text.parentElement!.getBoundingClientRect();
      if (box.left < -1 || box.right > window.innerWidth + 1) {
        return 'off the screen';
      }
      if (box.top < parent.top - 2 || box.bottom > parent.bottom + 2) {
        return 'outside its box';
      }
      const content = text.textContent ?? '';
      const words = [...text.childNodes].flatMap(node =>
        [...(node.nodeValue ?? '').matchAll(/\d[\d,.]*\d|[a-z]{2,}/gi)].map(
          word => [node, word] as const,
        ),
      );
      const cut =
        text.scrollWidth > text.clientWidth + 1 ||
        text.scrollHeight > text.clientHeight + 4;
      if (cut && /\d/.test(content)) {
        return 'cut';
      }
      const hasAddress = /@|:\/\//.test(content);
      return !hasAddress && words.some(each => isSplit(...each))
        ? 'split'
        : null;
    }

    return texts
      .filter(text => text.textContent && !text.closest('[aria-hidden=true]'))
      .flatMap(text => {
        const fault = faultOf(text);
        return fault ? [`${fault}: ${text.textContent}`] : [];
      });
  });
