import type {
  Account,
  ApiErrorCode,
  Credentials,
  PullReply,
  PushReply,
  ResetConfirmation,
  SignIn,
  SyncRow,
} from './api';

export const BACKEND_TIMEOUT_MS = 15_000;

/**
 * The server's codes, and three for a call that got no answer from it. After those three the call
 * may or may not have taken effect.
 */
export type BackendErrorCode = ApiErrorCode | 'offline' | 'timeout' | 'bad_reply';

export class BackendError extends Error {
  readonly code: BackendErrorCode;

  constructor(code: BackendErrorCode, options?: ErrorOptions) {
    super(code, options);
    this.name = 'BackendError';
    this.code = code;
  }
}

/**
 * The accounts and sync API. It keeps no tokens and retries nothing: each method is one call, and
 * fails with a `BackendError`.
 */
export interface Backend {
  register(credentials: Credentials): Promise<SignIn>;
  login(credentials: Credentials): Promise<SignIn>;
  refresh(refreshToken: string): Promise<SignIn>;
  logout(accessToken: string): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  confirmPasswordReset(confirmation: ResetConfirmation): Promise<void>;
  getAccount(accessToken: string): Promise<Account>;
  deleteAccount(accessToken: string): Promise<void>;
  push(accessToken: string, rows: readonly SyncRow[]): Promise<PushReply>;
  /** `since` is the last page's `lastPulledAt`, or null to start from the beginning. */
  pull(accessToken: string, since: number | null): Promise<PullReply>;
}
