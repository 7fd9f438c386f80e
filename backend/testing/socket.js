import { once } from 'node:events';
import { after } from 'node:test';
import WebSocket from 'ws';
import { eventually } from './waiting.js';

/** A socket that has said nothing yet. It keeps its `frames`, and `closed` gives the close code. */
export async function openSocket(url) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/realtime/v1`);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  after(() => socket.terminate());
  await once(socket, 'open');

  const send = (frame) => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));

  /** Waits for a frame, and takes it out of `frames`. */
  async function next(type, targetId) {
    const matches = (frame) => frame.type === type && (!targetId || frame.targetId === targetId);
    const frame = await eventually(() => frames.find(matches), `a ${type} frame`);
    frames.splice(frames.indexOf(frame), 1);
    return frame;
  }

  /** Resolves once the server has handled every frame sent so far. */
  async function settle() {
    send({ type: 'ping' });
    await next('pong');
  }

  return { frames, closed, send, next, settle };
}

/** The socket of a signed-in client, ready, and watching these vets. */
export async function connect(client, ...vets) {
  const socket = await openSocket(client.url);
  socket.send({ type: 'auth', token: client.token });
  for (const vet of vets) socket.send({ type: 'watch', targetId: vet.id });
  await socket.next('ready');
  await socket.settle();
  return socket;
}
