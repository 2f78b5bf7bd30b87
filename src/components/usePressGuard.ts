import { useRef, useState } from 'react';

/** May return a promise. */
export type PressHandler = () => unknown;

interface PressGuard {
  handlePress: () => void;
  isPending: boolean;
}

/** Ignores presses until the promise that `onPress` returned has settled. */
export function usePressGuard(onPress: PressHandler | undefined): PressGuard {
  // A second tap can arrive before the state has re-rendered the control.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function setPending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    setPending(true);
    void result.finally(() => setPending(false));
  }

  return { handlePress, isPending };
}
