import { noop } from 'es-toolkit/function';
import {
  createContext,
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import { View } from 'react-native';

// The real sheet needs native layout. The library's own mock renders a sheet that was never
// presented, and in its parent instead of in the provider.

const SetSheetContext = createContext<(sheet: ReactNode) => void>(noop);

export const BottomSheetView = View;

export function BottomSheetModalProvider({ children }: { children: ReactNode }) {
  const [sheet, setSheet] = useState<ReactNode>(null);
  return (
    <SetSheetContext value={setSheet}>
      {children}
      {sheet}
    </SetSheetContext>
  );
}

export function BottomSheetModal({
  ref,
  children,
}: {
  ref: Ref<{ present: () => void }>;
  children: ReactNode;
}) {
  const setSheet = use(SetSheetContext);
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true) }));
  useEffect(() => {
    if (!isPresented) return;
    setSheet(children);
    return () => setSheet(null);
  }, [children, isPresented, setSheet]);
  return null;
}
