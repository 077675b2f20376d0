import { phone } from '@/device';
import { start } from '@/start';
import { httpsBackend } from '@/sync/http-backend';

start({
  device: phone,
  backend: httpsBackend(process.env.EXPO_PUBLIC_SERVER_URL),
  supportContact: process.env.EXPO_PUBLIC_SUPPORT_CONTACT,
});
