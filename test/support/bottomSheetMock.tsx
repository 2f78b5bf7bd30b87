import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

// The real sheet needs native layout, and the library's own mock renders a sheet that was never
// presented.

export const BottomSheetView = View;

export function BottomSheetModalProvider({ children }: { children: ReactNode }) {
  return children;
}

export function BottomSheetModal({
  ref,
  children,
}: {
  ref: Ref<{ present: () => void }>;
  children: ReactNode;
}) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true) }));
  return isPresented ? children : null;
}
