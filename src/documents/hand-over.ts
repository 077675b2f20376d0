import type { Device } from '@/contract/device';
import { chatLink } from '@/lib/contact-links';

import type { ChatMessage } from './messages';

/** Puts a message in the customer's WhatsApp chat, or else on the share sheet. The owner sends it. */
export async function handOver(
  device: Pick<Device, 'hasWhatsApp' | 'openLink' | 'shareText'>,
  { phone, text }: ChatMessage,
): Promise<void> {
  const link = chatLink(phone, text);
  const opened = link !== null && (await device.hasWhatsApp()) && (await device.openLink(link));
  if (!opened) await device.shareText(text);
}
