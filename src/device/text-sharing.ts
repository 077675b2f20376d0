import { Share } from 'react-native';

export async function sharePhoneText(message: string): Promise<void> {
  await Share.share({ message });
}
