import { useAppStore } from '../stores/app-context';

/** Returns a function that shows a short message above the current screen. */
export function useToast(): (message: string) => void {
  return useAppStore('toast', (state) => state.showToast);
}
