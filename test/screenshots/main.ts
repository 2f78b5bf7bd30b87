import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { Argument, program } from 'commander';
import type { BrowserContextOptions } from 'playwright-core';
import { createAppDriver } from '../support/browser/appDriver';
import { exportPreview, startPreviewStack } from '../support/browser/previewStack';
import { tourFailures } from './failuresTour';
import { createScreenCapture } from './screenCapture';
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
  failures: { tour: tourFailures, device: {} },
  states: { tour: tourStates, device: { colorScheme: 'dark' } },
};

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
  const capture = createScreenCapture(page, outputDirectory);

  try {
    const app = createAppDriver(page, device.locale === 'it' ? 'it' : 'en');
    await tour({ app, database: stack.database, ...capture });
    console.log(`${outputDirectory}: ${(await readdir(outputDirectory)).length} screenshots`);
  } catch (error) {
    await capture.captureImmediately('failure');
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
