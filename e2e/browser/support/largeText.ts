import type { Page } from '@playwright/test';

/** Runs in the page. Each text's own limit is read from its React props. */
function scaleTexts(scale: number) {
  function factorOf(element: Element) {
    const key = Object.keys(element).find(name =>
      name.startsWith('__reactFiber'),
    );
    let owner = key && element[key].return;
    for (; owner && typeof owner.type !== 'string'; owner = owner.return) {
      const props = owner.memoizedProps;
      if (props?.allowFontScaling === false) {
        return 1;
      }
      if (props?.maxFontSizeMultiplier) {
        return Math.min(scale, props.maxFontSizeMultiplier);
      }
    }
    return scale;
  }

  const scaled = new WeakSet<Element>();
  new MutationObserver(() => {
    const sizes = [...document.querySelectorAll<HTMLElement>('[dir=auto]')]
      .filter(text => !scaled.has(text) && factorOf(text) > 1)
      .map(text => {
        const { fontSize, lineHeight } = getComputedStyle(text);
        return { text, fontSize, lineHeight };
      });
    for (const { text, fontSize, lineHeight } of sizes) {
      scaled.add(text);
      text.style.fontSize = `${parseFloat(fontSize) * factorOf(text)}px`;
      text.style.lineHeight = `${parseFloat(lineHeight) * factorOf(text)}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/**
 * A STAND-IN for a phone's text size setting, which react-native-web lacks:
 * fonts grow, boxes do not, and `fontScale` says so.
 */
export async function setTextScale(page: Page, scale: number) {
  await page.route('**/*.js', async route => {
    const response = await route.fetch();
    const script = await response.text();
    await route.fulfill({
      response,
      body: script.replaceAll(/fontScale:1\b/g, `fontScale:${scale}`),
    });
  });
  await page.addInitScript(scaleTexts, scale);
}
