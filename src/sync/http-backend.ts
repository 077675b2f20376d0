import type { ZodType } from 'zod';

import {
  accountSchema,
  errorReplySchema,
  pullReplySchema,
  pushReplySchema,
  signInSchema,
} from '@/contract/api';
import { BACKEND_TIMEOUT_MS, type Backend, BackendError } from '@/contract/backend';

type Call = { token?: string; body?: object };
type Reply = { status: number; text: string };

async function exchange(method: string, url: string, { token, body }: Call): Promise<Reply> {
  const headers: Record<string, string> = {};
  if (token) headers.Authorization = `Bearer ${token}`;
  if (body) headers['Content-Type'] = 'application/json';
  const request = { method, headers, body: body && JSON.stringify(body) };

  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), BACKEND_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...request, signal: deadline.signal });
    const text = await response.text();
    // On Android, Expo's fetch resolves `text()` with the partial body after an abort.
    if (deadline.signal.aborted) throw new Error('The request was aborted while reading the body');
    return { status: response.status, text };
  } catch (cause) {
    throw new BackendError(deadline.signal.aborted ? 'timeout' : 'offline', { cause });
  } finally {
    clearTimeout(timer);
  }
}

function parse<T>(schema: ZodType<T>, text: string): T | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** Only our server's own code counts: a 401 page from a Wi-Fi portal must sign nobody out. */
function failure({ status, text }: Reply): BackendError {
  const code = parse(errorReplySchema, text)?.error;
  return new BackendError(code ?? (status >= 500 ? 'unavailable' : 'bad_reply'));
}

function expectBody<T>(schema: ZodType<T>): (reply: Reply) => T {
  return (reply) => {
    const body = reply.status === 200 ? parse(schema, reply.text) : undefined;
    if (body === undefined) throw failure(reply);
    return body;
  };
}

function expectNothing(reply: Reply): void {
  if (reply.status !== 204) throw failure(reply);
}

export function createHttpBackend(serverUrl: string): Backend {
  const root = serverUrl.replace(/\/+$/, '');
  const send = (method: string, path: string, call: Call): Promise<Reply> =>
    exchange(method, root + path, call);
  const signIn = expectBody(signInSchema);

  return {
    register: (body) => send('POST', '/auth/register', { body }).then(signIn),
    login: (body) => send('POST', '/auth/login', { body }).then(signIn),
    refresh: (refreshToken) =>
      send('POST', '/auth/refresh', { body: { refreshToken } }).then(signIn),
    logout: (token) => send('POST', '/auth/logout', { token }).then(expectNothing),
    requestPasswordReset: (email) =>
      send('POST', '/auth/reset/request', { body: { email } }).then(expectNothing),
    confirmPasswordReset: (body) =>
      send('POST', '/auth/reset/confirm', { body }).then(expectNothing),
    getAccount: (token) => send('GET', '/account', { token }).then(expectBody(accountSchema)),
    deleteAccount: (token) => send('DELETE', '/account', { token }).then(expectNothing),
    push: (token, rows) =>
      send('POST', '/sync/push', { token, body: { rows } }).then(expectBody(pushReplySchema)),
    pull: (token, since) => {
      const path = since === null ? '/sync/pull' : `/sync/pull?since=${since}`;
      return send('GET', path, { token }).then(expectBody(pullReplySchema));
    },
  };
}

/** A release sends nothing in the clear: given any other address, it has no server. */
export function httpsBackend(serverUrl = ''): Backend | undefined {
  return /^https:\/\/\S+$/i.test(serverUrl) ? createHttpBackend(serverUrl) : undefined;
}
