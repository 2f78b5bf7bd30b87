import { onTestFinished } from 'vitest';
import { createTestDevice, type TestDeviceOptions } from '../support/app/createTestDevice';

export async function startDevice(options?: TestDeviceOptions) {
  const device = await createTestDevice(options);
  onTestFinished(device.dispose);
  return device;
}
