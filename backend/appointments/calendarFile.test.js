import assert from 'node:assert/strict';
import { test } from 'node:test';
import ICAL from 'ical.js';
import { book, newOwner, newVet } from '../testing/people.js';
import { startTestServer } from '../testing/server.js';
import { act } from '../testing/visits.js';

const server = await startTestServer();

async function download(party, visit) {
  const { body, headers } = await party.attempt('GET', `/appointments/v1/${visit.id}/calendar.ics`);
  assert.match(headers.get('content-type'), /^text\/calendar/);
  const events = ICAL.Component.fromString(body.toString()).getAllSubcomponents();
  assert.equal(events.length, 1);
  return { text: body.toString(), read: (name) => events[0].getFirstPropertyValue(name) };
}

test('one event keeps its UID and UTC times as its status and sequence move on', async () => {
  const owner = await newOwner(server.url, { pet: { conditions: ['Diabetes'] } });
  const vet = await newVet(server.url, { timezone: 'Asia/Kolkata' });
  const visit = await book(owner, vet, { startAt: '2027-02-01T03:30:00Z', reason: 'Lump' });
  const files = [await download(owner, visit)];
  for (const action of ['confirm', 'cancel']) {
    await act(vet, action, visit);
    files.push(await download(vet, visit));
  }
  const all = (name) => files.map(({ read }) => String(read(name)));
  assert.deepEqual(all('status'), ['TENTATIVE', 'CONFIRMED', 'CANCELLED']);
  assert.deepEqual(all('sequence'), ['0', '1', '2']);
  assert.deepEqual(new Set(all('uid')), new Set([visit.id]));
  assert.deepEqual(new Set(all('dtstart')), new Set(['2027-02-01T03:30:00Z']));
  assert.deepEqual(new Set(all('dtend')), new Set(['2027-02-01T04:00:00Z']));
  for (const { text } of files) assert.doesNotMatch(text, /Diabetes|Lump/);
});

test('awkward text stays text, in lines that a calendar can read', async () => {
  const owner = await newOwner(server.url);
  const vet = await newVet(server.url, {
    fullName: 'Dr "Zoë" O\'Neill; Jr, \\n\r\nEND:VEVENT\r\nBEGIN:VALARM',
    clinicName: `Paws\\; ${'🐾é獣'.repeat(30)}`,
    address: '1, Quay: "B";ALTREP=x',
  });
  const { fullName, clinicName, address } = vet.profile;
  const { text, read } = await download(owner, await book(owner, vet));
  assert.equal(read('summary'), `Vet visit: ${fullName}`);
  assert.equal(read('location'), `${clinicName}, ${address}, Bristol`);
  assert.ok(text.endsWith('END:VCALENDAR\r\n'));
  for (const line of text.split('\r\n')) assert.ok(Buffer.byteLength(line) <= 75, line);

  const videoLink = 'https://video.example.test/a,b;c?d=\\n';
  const call = await book(owner, vet, { visitType: 'video' });
  await act(vet, 'confirm', call, { videoLink });
  assert.ok((await download(owner, call)).read('description').endsWith(`\n${videoLink}`));
});

test('the sequence rises when the clinic moves, so that calendars take the new address', async () => {
  const owner = await newOwner(server.url);
  const vet = await newVet(server.url);
  const visit = await book(owner, vet);
  const before = await download(owner, visit);
  await vet.patch('/vets/v1/me', { address: '2 Sample Street' });
  const after = await download(owner, visit);
  assert.match(after.read('location'), /2 Sample Street/);
  assert.ok(after.read('sequence') > before.read('sequence'));
});
