import { createContext, use, useEffect } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/** Whether the enclosing sheet has finished sliding in. */
export const SheetSettledContext = createContext(false);

/** Focuses a field of a form in a sheet. `autoFocus` would act while the field is off screen. */
export function useSheetAutoFocus<Values extends FieldValues>(
  { setFocus }: UseFormReturn<Values>,
  fieldName: FieldPath<Values>,
): void {
  const isSettled = use(SheetSettledContext);

  useEffect(() => {
    if (!isSettled) return;
    // Under Reduce Motion, the sheet reports its final position one frame before it is drawn there.
    const frameId = requestAnimationFrame(() => setFocus(fieldName));
    return () => cancelAnimationFrame(frameId);
  }, [isSettled, setFocus, fieldName]);
}
