import { noop } from 'es-toolkit/function';
import { createContext, use, useEffect } from 'react';

/** Tells the enclosing sheet whether closing it would lose typed text. */
export const SheetUnsavedTextContext = createContext<(hasUnsavedText: boolean) => void>(noop);

/** While `hasUnsavedText`, the enclosing sheet cannot be dragged away and asks before it closes. */
export function useSheetDiscardConfirmation(hasUnsavedText: boolean): void {
  const setHasUnsavedText = use(SheetUnsavedTextContext);

  useEffect(() => {
    setHasUnsavedText(hasUnsavedText);
    return () => setHasUnsavedText(false);
  }, [setHasUnsavedText, hasUnsavedText]);
}
