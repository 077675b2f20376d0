import { z } from 'zod';

import { RECORD_TYPES } from './record-types';

const KB = 1024;
const MB = 1024 * KB;

/** Sizes are bytes of uncompressed UTF-8 JSON. */
export const API_LIMITS = {
  passwordMinLength: 8,
  passwordMaxLength: 256,
  resetCodeDigits: 8,
  rowBytes: 64 * KB,
  /** Objects and arrays inside one another, counting `data` itself. */
  dataDepth: 16,
  pushRows: 500,
  pushBytes: MB,
  pullRows: 1000,
  pullBytes: MB,
  accountBytes: 2048 * MB,
} as const;

/** Every code that the server answers with, and its HTTP status. */
export const API_ERROR_STATUS = {
  invalid_request: 400,
  invalid_json: 400,
  invalid_email: 400,
  invalid_password: 400,
  invalid_code: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  plan_inactive: 403,
  not_found: 404,
  email_taken: 409,
  currency_mismatch: 409,
  too_large: 413,
  storage_full: 413,
  unsupported_media_type: 415,
  too_many_requests: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUS;

const errorCodeSchema = z.enum(Object.keys(API_ERROR_STATUS) as ApiErrorCode[]);
export const errorReplySchema = z.object({ error: errorCodeSchema });

/** The rules below carry their error code as their message, for forms and the server alike. */
export function codeOfIssues(issues: readonly { message?: string }[]): ApiErrorCode {
  return errorCodeSchema.safeParse(issues[0]?.message).data ?? 'invalid_request';
}

// Accounts

export const emailSchema = z
  .string('invalid_email')
  .trim()
  .toLowerCase()
  .max(254, 'invalid_email')
  .pipe(z.email('invalid_email'));

const HALF_A_CHARACTER = /[\ud800-\udfff]/u;

const newPasswordSchema = z.string('invalid_password').refine((password) => {
  const { length } = Array.from(password);
  return (
    length >= API_LIMITS.passwordMinLength &&
    length <= API_LIMITS.passwordMaxLength &&
    !HALF_A_CHARACTER.test(password)
  );
}, 'invalid_password');

const resetCodeSchema = z
  .string('invalid_code')
  .trim()
  .regex(new RegExp(`^\\d{${API_LIMITS.resetCodeDigits}}$`), 'invalid_code');

export const registerSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const loginSchema = z.object({
  email: emailSchema,
  password: z.string('invalid_password').min(1, 'invalid_password'),
});
export const refreshSchema = z.object({ refreshToken: z.string() });
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetConfirmSchema = registerSchema.extend({ code: resetCodeSchema });

export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  proUnlocked: z.boolean(),
  /** Milliseconds since 1970. In the past once the plan has lapsed; null if there is none. */
  cloudExpiresAt: z.int().nullable(),
});

export const signInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  account: accountSchema,
});

export type Credentials = z.infer<typeof loginSchema>;
export type ResetConfirmation = z.infer<typeof resetConfirmSchema>;
export type Account = z.infer<typeof accountSchema>;
export type Plan = Pick<Account, 'proUnlocked' | 'cloudExpiresAt'>;
export type SignIn = z.infer<typeof signInSchema>;

// Rows

/** Lower case only, so that an id has one spelling and ids sort alike everywhere. */
const uuidSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const rowSchema = z.strictObject({
  type: z.enum(RECORD_TYPES),
  id: uuidSchema,
  format: z.int32().positive(),
  /** Milliseconds since 1970. */
  updatedAt: z.int().nonnegative(),
  deviceId: uuidSchema,
  /** For each device that edited the row, the `updatedAt` of its last edit in this version. */
  seen: z.record(uuidSchema, z.int().nonnegative()),
  deleted: z.boolean(),
  // `z.record` would copy the object, and leave out a key named `__proto__`.
  data: z.custom<Record<string, unknown>>(
    (data) => typeof data === 'object' && data !== null && !Array.isArray(data),
  ),
});

const rejectedRowSchema = z.object({
  type: z.string().nullable(),
  id: z.string().nullable(),
  error: z.enum(['invalid_row', 'row_too_deep', 'row_too_large']),
});

/** The `format` of the rows that this release writes. The server stores later ones too. */
export const ROW_FORMAT = 1;

export type SyncRow = z.infer<typeof rowSchema>;
export type RowVersion = Pick<SyncRow, 'updatedAt' | 'deviceId'>;
export type RejectedRow = z.infer<typeof rejectedRowSchema>;

/** An order and its status share an id, so a row is known by its type as well. */
export const rowKey = ({ type, id }: { type: string; id: string }): string => `${type}/${id}`;

export const jsonBytes = (value: object): number =>
  new TextEncoder().encode(JSON.stringify(value)).length;

/** The later `updatedAt` wins; on a tie, the higher `deviceId`. */
export function supersedes(version: RowVersion, other: RowVersion): boolean {
  return version.updatedAt === other.updatedAt
    ? version.deviceId > other.deviceId
    : version.updatedAt > other.updatedAt;
}

// Push and pull

/** The rows are left to `checkRows`, so that a bad one does not refuse the rest. */
export const pushSchema = z.object({
  rows: z.array(z.unknown()).max(API_LIMITS.pushRows, 'too_large'),
});
export const pushReplySchema = z.object({ rejected: z.array(rejectedRowSchema) });

export const pullQuerySchema = z.object({
  since: z.string().regex(/^\d+$/).transform(Number).pipe(z.int()).optional(),
});

/** A later release may add types of row, which must not make a whole page unreadable. */
const pulledRowSchema = z.object({ ...rowSchema.shape, type: z.string() });

const pullPageSchema = z.object({
  rows: z.array(pulledRowSchema),
  /** The next pull's `since`, in the server's microseconds. Null while the account has no rows. */
  lastPulledAt: z.int().nullable(),
  hasMore: z.boolean(),
  /** Milliseconds since 1970. */
  serverTime: z.int(),
});
export const pullReplySchema = z.union([pullPageSchema, z.object({ reset: z.literal(true) })]);

export type PushReply = z.infer<typeof pushReplySchema>;
export type PulledRow = z.infer<typeof pulledRowSchema>;
export type PullPage = z.infer<typeof pullPageSchema>;
export type PullReply = z.infer<typeof pullReplySchema>;
