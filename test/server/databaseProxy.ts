import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';
import { listen } from '../support/listen';

/** A line to the test's database that can be cut, as if PostgreSQL had died. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user, password, database } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let isCut = false;

  const proxy = createServer((socket) => {
    if (isCut) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  const login = [user, password ?? ''].map(encodeURIComponent).join(':');

  return {
    url: `postgres://${login}@127.0.0.1:${await listen(proxy)}/${database}`,
    cut() {
      isCut = true;
      for (const socket of sockets) socket.destroy();
    },
    mend() {
      isCut = false;
    },
    stop: () => new Promise((resolve) => proxy.close(resolve)),
  };
}
