import { createDeviceDependencies } from '@/device/adapters/createDeviceDependencies';
import { startApp } from '@/startup/startApp';

startApp(createDeviceDependencies());
