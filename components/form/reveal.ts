import { createContext, use, useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import type { View } from 'react-native';

/** Scrolls the form so that this view is at its top. */
export const RevealContext = createContext<(view: View) => void>(() => undefined);

/**
 * A refused form focuses its first faulty field through `fieldRef`. Focus alone would not move a
 * date field into view, nor the message under a text field, so this scrolls to the returned view.
 */
export function useReveal(fieldRef: Ref<unknown>, focus?: () => void): RefObject<View | null> {
  const reveal = use(RevealContext);
  const view = useRef<View>(null);
  useImperativeHandle(fieldRef, () => ({
    focus() {
      focus?.();
      if (view.current) reveal(view.current);
    },
  }));
  return view;
}
