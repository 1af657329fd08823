import { create } from 'zustand';

export interface ToastMessage {
  text: string;
  tone: 'positive' | 'critical' | 'info';
}

export const useToastStore = create<{ message: ToastMessage | null }>(() => ({ message: null }));

export function showToast(text: string, tone: ToastMessage['tone'] = 'positive'): void {
  useToastStore.setState({ message: { text, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ message: null });
}
