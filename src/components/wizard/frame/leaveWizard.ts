import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { returnToTabs } from '@/components/shell/returnToTabs';

export function leaveWizard(): void {
  Keyboard.dismiss();
  if (router.canGoBack()) router.back();
  else returnToTabs('/services');
}
