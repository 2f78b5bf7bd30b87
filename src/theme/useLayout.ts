import { useWindowDimensions } from 'react-native';
import { computeWindowLayout, type WindowLayout } from './windowLayout';

export function useLayout(): WindowLayout {
  return computeWindowLayout(useWindowDimensions());
}
