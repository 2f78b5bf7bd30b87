import { useCallback, useEffect, useRef, useState } from 'react';
import { getApiFailure } from '@/api/apiError';
import { useDependencies } from '@/startup/runtimeHooks';
import { useOnReconnect } from './useOnReconnect';

type AsyncState<Value> =
  | { status: 'loading'; value?: undefined }
  | { status: 'failed'; value?: undefined }
  | { status: 'loaded'; value: Value };

export type AsyncValue<Value> = AsyncState<Value> & {
  /** Keeps the current state until the new result arrives. It never rejects. */
  reloadValue: () => Promise<void>;
};

/**
 * Holds the result of `load` in component state only, so that no cache outlives the screen.
 * `load` must be memoised. A failure is retried when the connection returns.
 */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const { crashReporter } = useDependencies();
  const [state, setState] = useState<AsyncState<Value>>({ status: 'loading' });
  const latestRequestIdRef = useRef(0);

  const reloadValue = useCallback(() => {
    const requestId = ++latestRequestIdRef.current;
    const setResult = (result: AsyncState<Value>): void => {
      if (requestId === latestRequestIdRef.current) setState(result);
    };
    return load().then(
      (value) => setResult({ status: 'loaded', value }),
      (error: unknown) => {
        if (!getApiFailure(error)) crashReporter.reportError(error, 'loadScreenData');
        setResult({ status: 'failed' });
      },
    );
  }, [load, crashReporter]);

  useEffect(() => void reloadValue(), [reloadValue]);
  useOnReconnect(state.status === 'failed' ? reloadValue : null);

  return { ...state, reloadValue };
}
