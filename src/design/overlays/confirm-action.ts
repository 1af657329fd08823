import { Keyboard } from 'react-native';
import { create } from 'zustand';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface ConfirmRequest extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmStore = create<{ request: ConfirmRequest | null }>(() => ({ request: null }));

export function resolveConfirmRequest(isConfirmed: boolean): void {
  useConfirmStore.getState().request?.resolve(isConfirmed);
  useConfirmStore.setState({ request: null });
}

/** Shows a dialog above every sheet. A request that is still open resolves to false. */
export function confirmAction(options: ConfirmOptions): Promise<boolean> {
  Keyboard.dismiss();
  resolveConfirmRequest(false);
  return new Promise((resolve) => useConfirmStore.setState({ request: { ...options, resolve } }));
}
