/** Replaces WebSocket for one test. Gives the list of sockets that the app opens. */
export function fakeSockets() {
  const sockets = [];
  global.WebSocket = class {
    sent = [];
    closed = false;

    constructor(url) {
      this.url = url;
      sockets.push(this);
    }
    send(data) {
      this.sent.push(JSON.parse(data));
    }
    close() {
      this.closed = true;
    }

    // The server's side.
    emit(type, targetId) {
      this.onmessage?.({ data: JSON.stringify({ type, targetId }) });
    }
    accept() {
      this.onopen();
      this.emit('ready');
    }
    drop(code = 1006) {
      this.onclose?.({ code });
    }
  };
  return sockets;
}
