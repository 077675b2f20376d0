import { openURL } from 'expo-linking';

/** It rejects alike when no app takes the link, and when the owner backs out of iOS's "Call?". */
export const openPhoneLink = (url: string): Promise<boolean> =>
  openURL(url).then(
    () => true,
    () => false,
  );
