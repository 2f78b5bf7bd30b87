import { screen } from '@testing-library/react-native';

function listHostElements() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
}

/** Returns the native elements that `action` mounts or re-renders: React gives those new props. */
export function listRenderedElements(action: () => void) {
  const previousProps = new Set(listHostElements().map(({ props }) => props));
  action();
  return listHostElements().filter(({ props }) => !previousProps.has(props));
}
