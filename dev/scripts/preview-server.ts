import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface PreviewServer {
  url: string;
  close(): void;
}

/** Serves what `npm run build:preview` made, on a free port of this machine. */
export async function servePreview(): Promise<PreviewServer> {
  const server = createServer(sirv('dev/dist', { single: true, etag: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
