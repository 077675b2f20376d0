import { canOpenURL } from 'expo-linking';

/** Both systems answer only for a scheme that the app declares, as `plugins/whatsapp-query` does. */
export const phoneHasWhatsApp = (): Promise<boolean> => canOpenURL('whatsapp://send');
