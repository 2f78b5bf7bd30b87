import { useNavigation } from 'expo-router';

/** Returns a function that pops the calling screen. A second call does not pop the one below. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
