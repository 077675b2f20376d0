import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Server, type Socket } from 'node:net';
import { Client } from 'pg';

export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** A line to PostgreSQL that a test can cut, or silence, without touching PostgreSQL. */
export async function startDatabaseLine(databaseUrl: string) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let isCut = false;

  function forward(from: Socket, to: Socket) {
    sockets.add(from);
    from.on('error', () => {}).on('close', () => to.destroy());
    from.pipe(to);
  }
  const proxy = createServer((near) => {
    if (isCut) return void near.destroy();
    const far = connect(target);
    forward(near, far);
    forward(far, near);
  });

  const url = new URL(databaseUrl);
  url.searchParams.delete('host');
  url.searchParams.delete('port');
  url.host = `127.0.0.1:${await listenOnLoopback(proxy.unref())}`;
  return {
    url: url.href,
    cut() {
      isCut = true;
      sockets.forEach((socket) => socket.destroy());
    },
    mend() {
      isCut = false;
    },
    /** The open connections stay open, and carry nothing. */
    silence: () => sockets.forEach((socket) => socket.unpipe().resume()),
  };
}

export async function post(url: string, body: unknown, headers: Record<string, string> = {}) {
  const isRaw = typeof body === 'string' || Buffer.isBuffer(body);
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: isRaw ? body : JSON.stringify(body),
  });
}

export const bearer = (token: string) => ({ authorization: `Bearer ${token}` });

/** Such as "400 invalid_json". */
export async function refusalOf(request: Response | Promise<Response>): Promise<string> {
  const response = await request;
  return `${response.status} ${(await response.json()).error}`;
}
