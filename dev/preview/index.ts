/* eslint-disable @typescript-eslint/no-require-imports */
import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { Asset } from 'expo-asset';
import { createPreviewDependencies } from './createPreviewDependencies';

async function startPreview(): Promise<void> {
  const wasmUri = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm')).uri;
  await LoadSkiaWeb({ locateFile: () => wasmUri });

  // Skia reads global.CanvasKit when its module is evaluated, so the app is loaded only now.
  const { startApp }: typeof import('@/startup/startApp') = require('@/startup/startApp');
  startApp(createPreviewDependencies());
}

void startPreview();
