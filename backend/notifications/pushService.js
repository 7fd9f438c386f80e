// The server's half of PushService. With no vendor, a push is a frame on the user's open sockets.
export const pushService = {
  schedule: (tx, { id, userId }) => tx.broadcast({ type: 'notice', targetId: id, userId }),
};
