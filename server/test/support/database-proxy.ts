import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** A loopback proxy in front of PostgreSQL, whose connections a test can break. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const clients = new Set();
  const proxy = {
    /** A connection is cut when its client sends something that this matches. */
    cutOn: null,
    cut: () => clients.forEach((client) => client.destroy()),
    /** The open connections stay open, and carry nothing any more. */
    stall: () => clients.forEach((client) => client.removeAllListeners('data')),
  };
  const server = createServer((client) => {
    const upstream = connect(target);
    const end = () => [clients.delete(client), client.destroy(), upstream.destroy()];
    clients.add(client);
    for (const socket of [client, upstream]) socket.on('error', end).on('close', end);
    upstream.pipe(client);
    client.on('data', (bytes) => (proxy.cutOn?.test(bytes) ? end() : upstream.write(bytes)));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  url.searchParams.delete('host');
  function close() {
    proxy.cut();
    server.close();
  }
  return Object.assign(proxy, { url: url.href, close });
}
