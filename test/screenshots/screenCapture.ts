import path from 'node:path';
import type { Page } from 'playwright-core';
import { durationsMs } from '@/theme/metrics';
import { auditAccessibility } from './auditAccessibility';

/** A shorter scroll reveals only padding. */
const MIN_SCROLL_DISTANCE = 32;

export type ScreenCapture = ReturnType<typeof createScreenCapture>;

/** Waits until no spinner is visible, and neither data nor an animation changes the document. */
async function waitUntilIdle(page: Page) {
  let previousHtml: string;
  do {
    await page.locator('[role=progressbar]:visible').first().waitFor({ state: 'detached' });
    previousHtml = await page.innerHTML('body');
    await page.waitForTimeout(2 * durationsMs.long);
  } while (previousHtml !== (await page.innerHTML('body')));
}

/** Scrolls the top view by `heightRatio` times its height, and returns the distance moved. */
function scrollTopView(page: Page, heightRatio: number) {
  return page.evaluate((ratio) => {
    let element = document.elementFromPoint(innerWidth * 0.6, innerHeight * 0.6);
    while (element && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    if (!element) return 0;
    const previousScrollTop = element.scrollTop;
    element.scrollTop += element.clientHeight * ratio;
    return element.scrollTop - previousScrollTop;
  }, heightRatio);
}

/** Writes numbered screenshots. An accessibility violation is printed and fails the process. */
export function createScreenCapture(page: Page, outputDirectory: string) {
  let screenshotCount = 0;

  /** For a screen that shows a spinner on purpose. */
  async function captureImmediately(name: string) {
    screenshotCount += 1;
    const fileName = `${String(screenshotCount).padStart(2, '0')}-${name}.png`;
    const filePath = path.join(outputDirectory, fileName);
    await page.screenshot({ path: filePath, style: '[aria-label=Notification] { display: none }' });
    for (const violation of await auditAccessibility(page)) {
      console.error(`${filePath}: ${violation}`);
      process.exitCode = 1;
    }
  }

  async function captureScreen(name: string) {
    await waitUntilIdle(page);
    await captureImmediately(name);
  }

  /** Captures the top view from its start, in overlapping screenshots. */
  async function captureScrollingScreen(name: string) {
    await waitUntilIdle(page);
    await scrollTopView(page, -100);
    do await captureScreen(name);
    while ((await scrollTopView(page, 0.9)) > MIN_SCROLL_DISTANCE);
  }

  return { captureImmediately, captureScreen, captureScrollingScreen };
}
