import type { ZodType } from 'zod';

import {
  type Account,
  API_LIMITS,
  codeOfIssues,
  jsonBytes,
  loginSchema,
  type Plan,
  pushSchema,
  registerSchema,
  resetConfirmSchema,
  resetRequestSchema,
  type SignIn,
} from '@/contract/api';
import { type Backend, BackendError, type BackendErrorCode } from '@/contract/backend';
import { checkRows } from '@/contract/push-validation';

import { type FaultControls, withFaults } from './faults';
import { emptyRowStore, readPage, type RowStore, storeRows } from './row-store';

/** What a test can do to a backend behind the API's back. */
export interface BackendControls {
  setPlan(email: string, plan: Partial<Plan>): Promise<void>;
  lastResetCode(email: string): string | undefined;
  expireAccessTokens(): Promise<void>;
  /** Gives a function that puts accounts, tokens and rows back as they are now. */
  backUp(): Promise<() => Promise<void>>;
}

type MemoryBackend = Backend & BackendControls & FaultControls;

type TokenPair = { access?: string; refresh: string; signIn: number; predecessor?: string };
type Shop = {
  account: Account;
  password: string;
  resetCode?: string;
  tokens: TokenPair[];
  store: RowStore;
};

function refuse(code: BackendErrorCode): never {
  throw new BackendError(code);
}

function accept<T>(schema: ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  return result.success ? result.data : refuse(codeOfIssues(result.error.issues));
}

/**
 * The server's behaviour without its throttles and storage limit; use a fault for those. It uses no
 * randomness, so a seeded run repeats. A small `pageRows` makes pulls take several pages.
 */
export function createMemoryBackend({
  now = Date.now,
  pageRows = API_LIMITS.pullRows,
}: { now?: () => number; pageRows?: number } = {}): MemoryBackend {
  let shops = new Map<string, Shop>();
  const mailedCodes = new Map<string, string>();
  let serial = 0;
  let microseconds = 0;

  /** Moves on even when `now` stands still, as a real clock does across a restore. */
  function nextStamp(): number {
    microseconds = Math.max(now() * 1000, microseconds + 1);
    return microseconds;
  }

  function issueTokens(shop: Shop, used?: TokenPair): SignIn {
    serial += 1;
    const [access, refresh] = [`access-${serial}`, `refresh-${serial}`];
    shop.tokens.push({
      access,
      refresh,
      signIn: used?.signIn ?? serial,
      predecessor: used?.refresh,
    });
    return { accessToken: access, refreshToken: refresh, account: { ...shop.account } };
  }

  function holderOf(kind: 'access' | 'refresh', token: string): { shop: Shop; pair: TokenPair } {
    for (const shop of shops.values()) {
      const pair = shop.tokens.find((each) => each[kind] === token);
      if (pair) return { shop, pair };
    }
    return refuse('unauthorized');
  }

  function subscribedStore(accessToken: string): RowStore {
    const { account, store } = holderOf('access', accessToken).shop;
    return (account.cloudExpiresAt ?? 0) > now() ? store : refuse('plan_inactive');
  }

  const backend: Backend = {
    async register(credentials) {
      const { email, password } = accept(registerSchema, credentials);
      if (shops.has(email)) refuse('email_taken');
      const id = `00000000-0000-4000-a000-${String(++serial).padStart(12, '0')}`;
      const account = { id, email, proUnlocked: false, cloudExpiresAt: null };
      const shop = { account, password, tokens: [], store: emptyRowStore() };
      shops.set(email, shop);
      return issueTokens(shop);
    },

    async login(credentials) {
      const { email, password } = accept(loginSchema, credentials);
      const shop = shops.get(email);
      const matches = shop && shop.password.normalize('NFKC') === password.normalize('NFKC');
      return matches ? issueTokens(shop) : refuse('invalid_credentials');
    },

    async refresh(refreshToken) {
      const { shop, pair } = holderOf('refresh', refreshToken);
      shop.tokens = shop.tokens.filter(
        (each) => each.signIn !== pair.signIn || each === pair || each.predecessor === refreshToken,
      );
      return issueTokens(shop, pair);
    },

    async logout(accessToken) {
      const { shop, pair } = holderOf('access', accessToken);
      shop.tokens = shop.tokens.filter((each) => each.signIn !== pair.signIn);
    },

    async requestPasswordReset(typedEmail) {
      const { email } = accept(resetRequestSchema, { email: typedEmail });
      const shop = shops.get(email);
      if (!shop) return;
      shop.resetCode = String(++serial).padStart(API_LIMITS.resetCodeDigits, '0');
      mailedCodes.set(email, shop.resetCode);
    },

    async confirmPasswordReset(confirmation) {
      const { email, code, password } = accept(resetConfirmSchema, confirmation);
      const shop = shops.get(email);
      if (shop?.resetCode !== code) refuse('invalid_code');
      Object.assign(shop, { password, resetCode: undefined, tokens: [] });
    },

    getAccount: async (accessToken) => ({ ...holderOf('access', accessToken).shop.account }),

    async deleteAccount(accessToken) {
      shops.delete(holderOf('access', accessToken).shop.account.email);
    },

    async push(accessToken, rows) {
      const store = subscribedStore(accessToken);
      if (jsonBytes({ rows }) > API_LIMITS.pushBytes) refuse('too_large');
      const { accepted, rejected } = checkRows(accept(pushSchema, { rows }).rows);
      storeRows(store, accepted, nextStamp);
      return { rejected };
    },

    async pull(accessToken, since) {
      const store = subscribedStore(accessToken);
      if (since !== null && !store.stampsGiven.has(since)) return { reset: true };
      return { ...readPage(store, since, pageRows), serverTime: now() };
    },
  };

  return {
    ...withFaults(backend),
    async setPlan(email, plan) {
      Object.assign((shops.get(email) ?? refuse('not_found')).account, plan);
    },
    lastResetCode: (email) => mailedCodes.get(email),
    async expireAccessTokens() {
      shops.forEach((shop) => shop.tokens.forEach((pair) => delete pair.access));
    },
    async backUp() {
      const backup = structuredClone(shops);
      return async () => {
        shops = structuredClone(backup);
      };
    },
  };
}
