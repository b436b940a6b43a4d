import { create } from 'zustand';

interface Toast {
  text: string;
  action?: { label: string; onPress(): void };
}

export const useToast = create<Toast | null>(() => null);

export function showToast(text: string, action?: Toast['action']): void {
  useToast.setState({ text, action }, true);
}

export function hideToast(): void {
  useToast.setState(null, true);
}
