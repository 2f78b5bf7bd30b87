import { openSettings, openURL } from 'expo-linking';
import type { SystemLinks } from '../systemLinks';

export const expoSystemLinks: SystemLinks = {
  openAppSettings: openSettings,
  // Characters such as `*` and `#` would turn a stored number into a carrier command.
  dialPhoneNumber: (phoneNumber) =>
    openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`).then(
      () => true,
      () => false,
    ),
};
