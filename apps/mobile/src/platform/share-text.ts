import { Platform, Share } from 'react-native';

export { setStringAsync as copyText } from 'expo-clipboard';

async function share(message: string): Promise<void> {
  // A browser rejects when the person closes the sheet.
  await Share.share({ message }).catch(() => undefined);
}

/** Undefined in browsers that have no share sheet. */
export const shareText = Platform.OS !== 'web' || 'share' in navigator ? share : undefined;
