import { devicesSignedIn } from '../auth/sessions.js';
import { CLOSE, send } from './switchboard.js';

/** After a gap in listening, any event may have been missed, a sign-out among them. */
export async function resync({ db, clock }, switchboard) {
  const connections = switchboard.connections();
  if (connections.length === 0) return;
  try {
    const deviceIds = connections.map(({ user }) => user.deviceId);
    const signedIn = await devicesSignedIn(db, deviceIds, clock.now());
    for (const connection of connections) {
      if (signedIn.has(connection.user.deviceId)) send(connection, { type: 'resync' });
      else switchboard.hangUp(connection, CLOSE.signInEnded);
    }
  } catch {
    for (const connection of connections) switchboard.hangUp(connection, CLOSE.tryAgain);
  }
}
