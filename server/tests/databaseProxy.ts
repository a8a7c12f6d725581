import { once } from 'node:events';
import net from 'node:net';
import { after } from 'node:test';

/** Starts a TCP proxy to a test database, through which a test can simulate an outage. */
export async function startDatabaseProxy({ url, client }) {
  const target = client.host.startsWith('/')
    ? { path: `${client.host}/.s.PGSQL.${client.port}` }
    : { host: client.host, port: client.port };
  const sockets = new Set<net.Socket>();
  let state: 'forwarding' | 'resetting' | 'dropping' = 'forwarding';

  function forwardData(from, to) {
    sockets.add(from);
    from.on('data', (data) => state === 'forwarding' && to.write(data));
    from.on('error', () => to.destroy());
    from.on('close', () => to.destroy());
  }

  function resetConnections() {
    state = 'resetting';
    sockets.forEach((socket) => socket.destroy());
  }

  const proxy = net.createServer((socket) => {
    if (state === 'resetting') {
      socket.resetAndDestroy();
      return;
    }
    const upstream = net.connect(target);
    forwardData(socket, upstream);
    forwardData(upstream, socket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  after(() => {
    resetConnections();
    proxy.close();
  });

  const proxyUrl = new URL(url);
  proxyUrl.searchParams.set('host', '127.0.0.1');
  proxyUrl.searchParams.set('port', proxy.address().port);
  return {
    url: proxyUrl.href,
    resetConnections,
    dropPackets: () => (state = 'dropping'),
    resumeForwarding: () => (state = 'forwarding'),
  };
}
