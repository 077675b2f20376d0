import { phone } from '@/device';
import { start } from '@/start';

start({ device: phone });
