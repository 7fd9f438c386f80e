// Mail in this file goes through the real mailer to a real SMTP server.
import assert from 'node:assert/strict';
import { afterEach, describe, test } from 'node:test';
import { DAY, MINUTE } from '../../rules/time.js';
import { readConfig } from '../core/config.js';
import { smtpMailer } from '../core/mail.js';
import { clientOf, refused } from '../testing/client.js';
import { book, bookConfirmed, uniqueEmail } from '../testing/people.js';
import { startTestServer } from '../testing/server.js';
import { startMailServer } from '../testing/smtp.js';
import { act, everyItem, newScene } from '../testing/visits.js';
import { eventually } from '../testing/waiting.js';

const mail = await startMailServer();
const server = await startTestServer({
  mailer: smtpMailer(
    readConfig({ SMTP_URL: mail.url, MAIL_FROM: 'Bookings <bookings@example.test>' }),
  ),
  logLevel: 'error',
});

const inboxOf = (person) => person.get('/notifications/v1');
const emailsTo = ({ user }) => mail.to(user.email).filter(({ text }) => !text.includes('code:'));
const subjectsTo = (person) => emailsTo(person).map(({ subject }) => subject);

/** A scene whose vet has read the notice of their approval. */
async function newQuietScene() {
  const scene = await newScene(server);
  await scene.vet.post('/notifications/v1/read');
  return scene;
}

describe('the list', () => {
  test('is newest first, even within one instant, and counts the unread', async () => {
    const { owner, vet, at } = await newQuietScene();
    const visit = await bookConfirmed(owner, vet, { startAt: at(50), visitType: 'video' });
    await vet.patch(`/appointments/v1/${visit.id}`, { videoLink: 'https://example.test' });
    await act(vet, 'cancel', visit);
    const notices = await everyItem(owner, '/notifications/v1', { limit: 2 });
    assert.deepEqual(
      notices.map(({ kind }) => kind),
      ['cancelled', 'updated', 'confirmed'],
    );
    const [newest] = notices;
    assert.deepEqual(newest, {
      ...newest,
      userId: owner.user.id,
      targetId: visit.id,
      read: false,
      createdAt: at(0),
    });

    const path = `/notifications/v1/${newest.id}`;
    await refused(vet.get(path), 404, 'not_found');
    await refused(vet.post(`${path}/read`), 404, 'not_found');
    for (let tap = 0; tap < 2; tap++) {
      assert.equal((await owner.attempt('POST', `${path}/read`)).status, 204);
    }
    assert.deepEqual([(await owner.get(path)).read, (await inboxOf(owner)).unreadCount], [true, 2]);
  });

  test("has a visit's notices marked read by opening, acting on or moving it", async () => {
    const { owner, vet, at } = await newQuietScene();
    const opened = await bookConfirmed(owner, vet, { startAt: at(50) });
    const moved = await bookConfirmed(owner, vet, { startAt: at(51) });
    assert.equal((await inboxOf(vet)).unreadCount, 0);
    await owner.post('/notifications/v1/read', { targetId: opened.id });
    assert.equal((await inboxOf(owner)).unreadCount, 1);
    await book(owner, vet, { startAt: at(52), replacesId: moved.id });
    assert.equal((await inboxOf(owner)).unreadCount, 0);
  });
});

describe('mail', () => {
  const acceptAtOnce = mail.greet;
  afterEach(() => (mail.greet = acceptAtOnce));

  test('carries a code to its one address', async () => {
    const email = uniqueEmail();
    await clientOf(server.url).post('/auth/v1/code', { email });
    const [message] = mail.to(email);
    assert.deepEqual(message.to, [email]);
    assert.match(message.head, /^From: Bookings <bookings@example.test>/m);
    assert.match(message.text, /^Sign-in code: 000000\r\n/);
  });

  test('tells once of a notice still unread after 2 minutes, without health data', async () => {
    const { owner, vet, at } = await newQuietScene();
    await owner.patch(`/pets/v1/${owner.pet.id}`, { conditions: ['Diabetes'] });
    await bookConfirmed(owner, vet, { startAt: at(50), reason: 'Lump' });
    await server.advance(2 * MINUTE - 1);
    assert.deepEqual(emailsTo(owner), []);
    await server.advance(1);
    assert.deepEqual(subjectsTo(owner), ['Visit confirmed']);
    const [{ text }] = emailsTo(owner);
    assert.match(text, new RegExp(`Dr Amara Okoye\\s+When: .* ${at(50).slice(11, 16)} \\(UTC`));
    assert.doesNotMatch(text, /Diabetes|Lump|Biscuit/);
    await server.advance(60 * MINUTE);
    assert.deepEqual([emailsTo(owner).length, emailsTo(vet).length], [1, 0]);
  });

  test('never reminds of a visit that has since been cancelled or begun', async () => {
    const { owner, vet, at } = await newQuietScene();
    await owner.patch('/users/v1/me', { reminderLeadHours: 1 });
    const visits = [];
    for (const hour of [3, 5, 7])
      visits.push(await bookConfirmed(owner, vet, { startAt: at(hour) }));
    await owner.post('/notifications/v1/read');
    await server.setClock(at(2));
    await act(vet, 'cancel', visits[0]);
    await server.advance(2 * MINUTE);
    for (const hour of [4, 5]) await server.setClock(at(hour));
    assert.deepEqual(subjectsTo(owner), ['Visit cancelled']);
    await server.setClock(at(6));
    await server.advance(2 * MINUTE);
    assert.deepEqual(subjectsTo(owner), ['Visit cancelled', 'Your visit is coming up']);
  });

  test('never calls a visit unconfirmed once the vet has answered', async () => {
    const { owner, vet, at } = await newQuietScene();
    const visit = await book(owner, vet, { startAt: at(3) });
    await server.setClock(at(1));
    await act(vet, 'decline', visit, { reason: 'In surgery' });
    await server.advance(2 * MINUTE);
    assert.deepEqual(subjectsTo(owner), ['Request declined']);
  });

  test('is silenced by the toggle, and the list is not', async () => {
    const { owner, vet, at } = await newQuietScene();
    await owner.patch('/users/v1/me', { notificationsOn: false });
    await bookConfirmed(owner, vet, { startAt: at(50) });
    await server.advance(2 * MINUTE);
    assert.deepEqual([emailsTo(owner), (await inboxOf(owner)).unreadCount], [[], 1]);
  });

  test('that is refused fails no booking, and is sent once when the server is back', async () => {
    const { owner, vet, at } = await newQuietScene();
    mail.greet = (answer) => answer(Object.assign(new Error('Down'), { responseCode: 421 }));
    await book(owner, vet, { startAt: at(200) });
    await refused(owner.post('/auth/v1/reauth/code'), 503, 'unavailable');
    for (const minutes of [2, 1, 2]) await server.advance(minutes * MINUTE);
    assert.deepEqual(emailsTo(vet), []);
    mail.greet = acceptAtOnce;
    for (const wait of [4 * MINUTE, DAY]) await server.advance(wait);
    assert.deepEqual(subjectsTo(vet), ['New visit request']);
  });

  test('that waited for the server is dropped if it is no longer true or wanted', async () => {
    const { owner, vet, at } = await newQuietScene();
    await owner.patch('/users/v1/me', { reminderLeadHours: 1 });
    await bookConfirmed(owner, vet, { startAt: at(2) });
    await owner.post('/notifications/v1/read');
    await book(owner, vet, { startAt: at(200) });
    mail.greet = (answer) => answer(Object.assign(new Error('Down'), { responseCode: 421 }));
    await server.setClock(at(1));
    await server.advance(2 * MINUTE);
    await vet.patch('/users/v1/me', { notificationsOn: false });
    mail.greet = acceptAtOnce;
    await server.setClock(at(2));
    assert.deepEqual([subjectsTo(owner), subjectsTo(vet)], [[], []]);
  });

  test('that hangs holds up no booking', async () => {
    const { owner, vet, at } = await newQuietScene();
    await book(owner, vet, { startAt: at(50) });
    const waiting = [];
    mail.greet = (accept) => waiting.push(accept);
    const sending = server.advance(2 * MINUTE);
    await eventually(() => waiting.length > 0);
    await bookConfirmed(owner, vet, { startAt: at(51) });

    // Had the booking waited for the mailer, the mailer would have given this message up by now.
    mail.greet = acceptAtOnce;
    for (const accept of waiting) accept();
    await sending;
    assert.deepEqual(subjectsTo(vet), ['New visit request']);
  });
});
