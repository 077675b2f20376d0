import type { SignIn } from '@/contract/api';
import { BackendError, type Backend } from '@/contract/backend';
import type { Secrets } from '@/contract/device';

const TOKENS_KEY = 'kadebook.tokens';

interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

/** Makes a call with the access token. A 401 gets one refresh and one more try. */
export type Authorised = <T>(call: (accessToken: string) => Promise<T>) => Promise<T>;

export interface Sessions {
  /** Fails as `unauthorized` unless this phone holds that very user's tokens. */
  of(userId: string): Promise<Authorised>;
  begin(signIn: SignIn): Promise<void>;
  /** Forgets the tokens at once, and tells the server if it can be reached. */
  end(): Promise<void>;
}

interface Session {
  userId: string;
  authorised: Authorised;
}

const tokensOf = ({ account, accessToken, refreshToken }: SignIn): Tokens => ({
  userId: account.id,
  accessToken,
  refreshToken,
});

export function createSessions(backend: Backend, secrets: Secrets): Sessions {
  /** Undefined until the secure store has been read. */
  let current: Session | null | undefined;
  const keep = (tokens: Tokens): Promise<void> => secrets.set(TOKENS_KEY, JSON.stringify(tokens));

  // Each sign-in has tokens of its own, so a call that outlives it never borrows the next one's.
  function open(tokens: Tokens): Session {
    let renewal: Promise<void> | undefined;
    async function renew(): Promise<void> {
      const fresh = tokensOf(await backend.refresh(tokens.refreshToken));
      if (current === session) await keep(fresh);
      tokens = fresh;
    }

    const session: Session = {
      userId: tokens.userId,
      async authorised(call) {
        const used = tokens;
        try {
          return await call(used.accessToken);
        } catch (error) {
          if (!(error instanceof BackendError) || error.code !== 'unauthorized') throw error;
        }
        if (used === tokens) await (renewal ??= renew().finally(() => (renewal = undefined)));
        return call(tokens.accessToken);
      },
    };
    return session;
  }

  async function load(): Promise<Session | null> {
    const kept = current === undefined ? await secrets.get(TOKENS_KEY) : null;
    if (current === undefined) current = kept ? open(JSON.parse(kept)) : null;
    return current;
  }

  return {
    async of(userId) {
      const session = await load();
      if (session?.userId !== userId) throw new BackendError('unauthorized');
      return session.authorised;
    },
    async begin(signIn) {
      current = open(tokensOf(signIn));
      await keep(tokensOf(signIn));
    },
    async end() {
      const ended = await load().catch(() => null);
      current = null;
      await secrets.remove(TOKENS_KEY);
      ended?.authorised(backend.logout).catch(() => undefined);
    },
  };
}
