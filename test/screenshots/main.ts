import { rm } from 'node:fs/promises';
import path from 'node:path';
import { Argument, program } from 'commander';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { durationsMs } from '@/theme/metrics';
import { createAppDriver } from '../support/browser/appDriver';
import { exportPreview, startPreviewStack } from '../support/browser/previewStack';
import { auditAccessibility } from './auditAccessibility';
import { tourScreens } from './screensTour';
import { tourStates } from './statesTour';
import type { Tour } from './tour';

const TABLET_VIEWPORT = { width: 1180, height: 820 };

const variants: Record<string, { tour: Tour; device: BrowserContextOptions }> = {
  phone: { tour: tourScreens, device: {} },
  'small-phone': {
    tour: tourScreens,
    device: { viewport: { width: 320, height: 640 }, colorScheme: 'dark', locale: 'it' },
  },
  tablet: { tour: tourScreens, device: { viewport: TABLET_VIEWPORT } },
  'upright-tablet': {
    tour: tourScreens,
    device: { viewport: { width: 820, height: 1180 }, colorScheme: 'dark' },
  },
  states: { tour: tourStates, device: { colorScheme: 'dark' } },
};

/** Scrolls the view in the middle of the screen by most of its height. Returns false at its end. */
function scrollDown(page: Page) {
  return page.evaluate(() =>
    document.elementsFromPoint(innerWidth * 0.6, innerHeight / 2).some((element) => {
      const previousScrollTop = element.scrollTop;
      element.scrollTop += element.clientHeight * 0.9;
      return element.scrollTop > previousScrollTop;
    }),
  );
}

async function captureVariant(variantName: string) {
  const { tour, device } = variants[variantName]!;
  const outputDirectory = path.join('screenshots', variantName);
  await rm(outputDirectory, { recursive: true, force: true });
  const stack = await startPreviewStack();
  const page = await stack.openDevice({
    deviceScaleFactor: 2,
    timezoneId: 'Europe/Rome',
    ...device,
  });
  let screenshotCount = 0;

  async function captureScreen(name: string) {
    screenshotCount += 1;
    const filePath = path.join(
      outputDirectory,
      `${String(screenshotCount).padStart(2, '0')}-${name}.png`,
    );
    await page.waitForTimeout(2 * durationsMs.long);
    await page.screenshot({ path: filePath, style: '[aria-label=Notification] { display: none }' });
    for (const violation of await auditAccessibility(page)) {
      console.error(`${filePath}: ${violation}`);
      process.exitCode = 1;
    }
  }

  async function captureScrollingScreen(name: string) {
    do await captureScreen(name);
    while (await scrollDown(page));
  }

  try {
    const app = createAppDriver(page, device.locale === 'it' ? 'it' : 'en');
    await tour({ app, database: stack.database, captureScreen, captureScrollingScreen });
    console.log(`${outputDirectory}: ${screenshotCount} screenshots`);
  } catch (error) {
    await captureScreen('failure');
    throw error;
  } finally {
    await stack.close();
  }
}

void program
  .name('npm run screenshots --')
  .addArgument(
    new Argument('[variants...]')
      .choices(Object.keys(variants))
      .default(Object.keys(variants), 'all'),
  )
  .option('--no-export', 'reuse the last export of the preview')
  .action(async (variantNames: string[], options: { export: boolean }) => {
    if (options.export) await exportPreview();
    for (const variantName of variantNames) await captureVariant(variantName);
  })
  .parseAsync();
