import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** A loopback proxy in front of PostgreSQL, whose connections a test can break. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const connections = new Set();
  const proxy = {
    /** A connection is cut when its client sends bytes that match this regular expression. */
    cutOn: null,
    cut: () => connections.forEach((connection) => connection.destroy()),
    /** The open connections forward nothing more in either direction, not even a disconnect. */
    stall: () => connections.forEach((connection) => (connection.isStalled = true)),
  };

  function handleConnection(client) {
    const upstream = connect(target);
    const connection = {
      isStalled: false,
      destroy() {
        connections.delete(connection);
        client.destroy();
        upstream.destroy();
      },
    };
    connections.add(connection);

    function forwardDisconnect() {
      if (!connection.isStalled) connection.destroy();
    }
    for (const socket of [client, upstream]) {
      socket.on('error', forwardDisconnect).on('close', forwardDisconnect);
    }
    upstream.on('data', (bytes) => {
      if (!connection.isStalled) client.write(bytes);
    });
    client.on('data', (bytes) => {
      if (proxy.cutOn?.test(bytes)) connection.destroy();
      else if (!connection.isStalled) upstream.write(bytes);
    });
  }

  const server = createServer(handleConnection).listen(0, '127.0.0.1');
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
