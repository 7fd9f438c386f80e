import websocket from '@fastify/websocket';
import { receiveBroadcasts } from '../core/events.js';
import { serveSocket } from './connection.js';
import { resync } from './resync.js';
import { createSwitchboard } from './switchboard.js';

const MAX_FRAME_BYTES = 1024;

export async function routes(app, context) {
  const switchboard = createSwitchboard();
  await app.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES } });
  await receiveBroadcasts(context.db, {
    onMessage: switchboard.deliver,
    onListening: () => resync(context, switchboard),
  });

  // Open, because the token comes in the first frame, never in the address.
  app.get('/realtime/v1', { websocket: true, config: { access: 'anyone' } }, (socket) =>
    serveSocket(context, switchboard, socket),
  );
}
