import * as Clipboard from 'expo-clipboard';
import { Platform, Share } from 'react-native';

import { useServices } from '../stores/app-context';
import { useToast } from './use-toast';

/** Returns a function that shares a route's public URL, or copies it where no share sheet exists. */
export function useShareLink(): (title: string, path: string) => void {
  const { apiUrl } = useServices();
  const showToast = useToast();

  async function shareUrl(title: string, url: string): Promise<void> {
    if (Platform.OS === 'web' && !('share' in navigator)) {
      showToast((await Clipboard.setStringAsync(url)) ? 'Link copied' : url);
    } else {
      // Android ignores `url`.
      await Share.share(Platform.OS === 'android' ? { title, message: url } : { title, url });
    }
  }

  // A browser rejects the promise when the fan closes the share sheet.
  return (title, path) => void shareUrl(title, apiUrl + path).catch(() => undefined);
}
