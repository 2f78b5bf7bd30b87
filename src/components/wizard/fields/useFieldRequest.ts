import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { useDraftActions } from '../draftContext';
import { type InputRef, useForm } from './formContext';

/** Answers `openField`: scrolls to the view that has the returned ref, and focuses `inputRef`. */
export function useFieldRequest(isRequested: boolean, inputRef?: InputRef): RefObject<View | null> {
  const form = useForm();
  const { clearRequestedField } = useDraftActions();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!isRequested) return;
    // A step that has just mounted has no native views to scroll or focus until the next frame.
    const frameId = requestAnimationFrame(() => {
      if (viewRef.current) form.scrollToView(viewRef.current);
      inputRef?.current?.focus();
      clearRequestedField();
    });
    return () => cancelAnimationFrame(frameId);
  }, [isRequested, form, inputRef, clearRequestedField]);

  return viewRef;
}
