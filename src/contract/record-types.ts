/** The kinds of record that a shop stores and syncs, parents before their children. */
export const RECORD_TYPES = [
  'profile',
  'customer',
  'item',
  'order',
  'orderStatus',
  'orderLine',
  'payment',
] as const;

export type RecordType = (typeof RECORD_TYPES)[number];

/** Every shop's profile has this id, so that two phones never make two profiles. */
export const PROFILE_ID = '00000000-0000-4000-8000-000000000001';
