export const LIMITS = {
  /** Minor units, for any amount, line or total. */
  amount: 99_999_999_999,
  /** Thousandths: just under 100,000. */
  quantity: 99_999_999,
  linesPerOrder: 200,
  paymentsPerOrder: 500,
  nameLength: 200,
  phoneLength: 60,
  unitLength: 40,
  addressLength: 1_000,
  noteLength: 5_000,
  /** How much of a pasted message is read. */
  messageLength: 20_000,
} as const;
