/* eslint-disable @typescript-eslint/no-require-imports */
import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { noop } from 'es-toolkit/function';
import { Asset } from 'expo-asset';
import { createPreviewDependencies } from './createPreviewDependencies';

const OTHER_TAB_MESSAGE_DELAY_MS = 1000;

async function startPreview(): Promise<void> {
  const wasmUri = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm')).uri;
  await LoadSkiaWeb({ locateFile: () => wasmUri });

  // Skia reads global.CanvasKit when its module is evaluated, so the app is loaded only now.
  const { startApp }: typeof import('@/startup/startApp') = require('@/startup/startApp');
  startApp(createPreviewDependencies());
}

function showOtherTabMessage(): void {
  document
    .getElementById('root')
    ?.append('The preview is open in another tab. Close it to continue here.');
}

// Only one tab can open the browser's SQLite files, so a tab holds this lock until it closes.
const messageTimerId = setTimeout(showOtherTabMessage, OTHER_TAB_MESSAGE_DELAY_MS);
void navigator.locks.request('database', async () => {
  clearTimeout(messageTimerId);
  await startPreview();
  await new Promise(noop);
});
