import { create } from 'zustand';

type ConfirmationOptions = {
  /** Names the object. */
  title: string;
  /** States the consequence. */
  message: string;
  confirmLabel: string;
  variant?: 'danger' | 'primary';
};

type ConfirmationState = {
  /** Kept after closing, so that the text stays while the dialog fades out. */
  options: ConfirmationOptions | null;
  resolve: ((isConfirmed: boolean) => void) | null;
};

export const useConfirmationStore = create<ConfirmationState>(() => ({
  options: null,
  resolve: null,
}));

/** Shows the confirmation dialog and resolves with the user's answer. */
export function confirmAction(options: ConfirmationOptions): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => useConfirmationStore.setState({ options, resolve }));
}

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().resolve?.(isConfirmed);
  useConfirmationStore.setState({ resolve: null });
}
