/** A pipelining client's `query`. What is sent before the current work pauses goes in one write. */
export function send(client, request) {
  const { stream } = client.connection;
  // The embedded database has no socket.
  if (stream.writableCorked === 0) {
    stream.cork();
    process.nextTick(() => stream.uncork());
  }
  return client.query(request);
}
