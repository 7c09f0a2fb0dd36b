import { createStore, type StoreApi } from 'zustand';

const TOAST_DURATION_MS = 5000;

export interface ToastState {
  message: string | null;
  showToast: (message: string) => void;
}

export function createToastStore(): StoreApi<ToastState> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return createStore<ToastState>((set) => ({
    message: null,
    showToast(message) {
      set({ message });
      clearTimeout(timer);
      timer = setTimeout(() => set({ message: null }), TOAST_DURATION_MS);
    },
  }));
}
