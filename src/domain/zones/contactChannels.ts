import type { ZoneContact } from '../../types/api';

export interface ContactChannel {
  type: 'phone' | 'email' | 'website';
  /** The value as published. */
  text: string;
  /** Null when the published value holds no usable address. */
  url: string | null;
}

const PHONE_NUMBER_PATTERN = /\+?\d[\d ().-]+\d/;
const EMAIL_ADDRESS_PATTERN = /[\w.+'-]+@[\w-]+(\.[\w-]+)+/;

/** Uses the first number in `text`, without the national prefix of "+41 (0)58 …". */
function createPhoneUrl(text: string): string | null {
  const phoneNumber = PHONE_NUMBER_PATTERN.exec(text)?.[0];
  return phoneNumber ? `tel:${phoneNumber.replace('(0)', '').replace(/[^\d+]/g, '')}` : null;
}

function createEmailUrl(text: string): string | null {
  const address = EMAIL_ADDRESS_PATTERN.exec(text)?.[0];
  return address ? `mailto:${address}` : null;
}

export function getContactChannels({
  phone,
  email,
  url,
}: Pick<ZoneContact, 'phone' | 'email' | 'url'>): ContactChannel[] {
  const channels: ContactChannel[] = [];
  if (phone) channels.push({ type: 'phone', text: phone, url: createPhoneUrl(phone) });
  if (email) channels.push({ type: 'email', text: email, url: createEmailUrl(email) });
  if (url) channels.push({ type: 'website', text: url.split('/')[2] ?? url, url });
  return channels;
}
