import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** A TCP proxy between the app and the server, through which a test cuts the connection. */
export async function startNetworkProxy(serverUrl: string) {
  const sockets = new Set<Socket>();
  let isConnected = true;
  let droppedRequestLine: string | undefined;

  const proxy = createServer(client => {
    if (!isConnected) return void client.destroy();
    const upstream = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', () => undefined);
      socket.on('close', () => sockets.delete(socket));
    }
    client.on('close', () => upstream.destroy());
    upstream.on('close', () => client.end());
    client.on('data', chunk => {
      if (!droppedRequestLine || !chunk.toString('latin1').startsWith(droppedRequestLine)) return;
      droppedRequestLine = undefined;
      upstream
        .unpipe(client)
        .once('data', () => client.destroy())
        .resume();
    });
    client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function setConnected(value: boolean) {
    isConnected = value;
    if (!isConnected) sockets.forEach(socket => socket.destroy());
  }
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    setConnected,
    dropNextResponse: (requestLine: string) => void (droppedRequestLine = requestLine),
    close() {
      setConnected(false);
      proxy.close();
    },
  };
}
