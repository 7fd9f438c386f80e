import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY, dateAt } from '../../rules/time.js';
import { refused } from '../testing/client.js';
import { book, bookConfirmed, freeStarts, hoursOn, newAdmin } from '../testing/people.js';
import { newOwner, newVet } from '../testing/people.js';
import { startTestServer } from '../testing/server.js';
import { act, ALL_HOURS, newScene, noticesOf, reread } from '../testing/visits.js';

const server = await startTestServer();

const MINE = '/availability/v1/me';
const CLOSED = { slotMinutes: 60, rules: [] };

describe("a vet's hours", () => {
  test('Monday 09:00 to 11:00 shows four slots, among every date of the window', async () => {
    const vet = await newVet(server.url, { availability: { rules: hoursOn([1], 9, 11) } });
    const owner = await newOwner(server.url);
    const { timezone, slotMinutes, days } = await owner.get(`/availability/v1/${vet.id}/slots`);
    assert.deepEqual([timezone, slotMinutes], ['Europe/London', 30]);
    assert.deepEqual([days.length, days[0].date, days[14].date], [15, '2027-01-28', '2027-02-11']);
    assert.deepEqual(days[4], {
      date: '2027-02-01',
      slots: ['09:00', '09:30', '10:00', '10:30'].map((time) => ({
        startAt: `2027-02-01T${time}:00.000Z`,
        utcOffsetMinutes: 0,
      })),
    });
  });

  test('come back as saved, also while pending, and a list left out stays', async () => {
    const vet = await newVet(server.url, { approved: false });
    const hours = {
      slotMinutes: 15,
      rules: [...hoursOn([0], 9, 12), ...hoursOn([0], 12, 24)],
      blockedDates: ['2027-02-07', '2027-12-25'],
      timeOff: [{ date: '2027-01-31', startMinute: 600, endMinute: 630 }],
    };
    const saved = await vet.put(MINE, hours);
    assert.deepEqual(saved, { ...hours, timezone: 'Europe/London', visitsOutsideHours: [] });
    await vet.put(MINE, { ...hours, timeOff: undefined });
    assert.deepEqual(await vet.get(MINE), saved);
  });

  test('that overlap are refused with the name of the day, and nothing is saved', async () => {
    const vet = await newVet(server.url);
    const before = await vet.get(MINE);
    const rules = [...hoursOn([2], 11, 14), ...hoursOn([2], 9, 12)];
    const { message, fields } = await refused(vet.put(MINE, { ...CLOSED, rules }), 400, 'invalid');
    assert.match(message, /Tuesday/);
    assert.deepEqual(fields, { rules: message });
    assert.deepEqual(await vet.get(MINE), before);
  });

  test('can be previewed as owners would see them, without being saved', async () => {
    const vet = await newVet(server.url);
    const before = await freeStarts(vet, vet);
    const draft = { slotMinutes: 60, rules: hoursOn([1], 9, 11) };
    const { days } = await vet.post(`${MINE}/preview`, draft);
    assert.deepEqual(await freeStarts(vet, vet), before);
    await vet.put(MINE, draft);
    assert.deepEqual((await vet.get(`/availability/v1/${vet.id}/slots`)).days, days);
  });

  test('never move a visit, and the vet is shown those that now lie outside', async () => {
    const vet = await newVet(server.url);
    const owner = await newOwner(server.url);
    const visit = await bookConfirmed(owner, vet, { startAt: '2027-02-01T10:00:00Z' });
    const usual = { slotMinutes: 30, rules: hoursOn([1], 9, 17), blockedDates: [], timeOff: [] };
    const outside = async (changes) =>
      (await vet.put(MINE, { ...usual, ...changes })).visitsOutsideHours.map(({ id }) => id);

    for (const changes of [
      { rules: hoursOn([1], 9, 10.25) },
      { rules: hoursOn([1], 10.25, 17) },
      { blockedDates: ['2027-02-01'] },
      { timeOff: [{ date: '2027-02-01', startMinute: 625, endMinute: 700 }] },
    ]) {
      assert.deepEqual(await outside(changes), [visit.id], JSON.stringify(changes));
    }
    const touching = [...hoursOn([1], 10.25, 17), ...hoursOn([1], 9, 10.25)];
    assert.deepEqual(await outside({ rules: touching, slotMinutes: 60 }), []);

    await vet.patch('/vets/v1/me', { timezone: 'America/New_York' });
    assert.equal((await vet.get(MINE)).visitsOutsideHours.length, 1);
    const { status, startAt, endAt, utcOffsetMinutes } = await reread(owner, visit);
    assert.deepEqual(
      [status, startAt, endAt, utcOffsetMinutes],
      ['confirmed', visit.startAt, visit.endAt, -300],
    );
  });
});

describe('an earlier-time alert', () => {
  const pathOf = (vet) => `/availability/v1/${vet.id}/alert`;
  const isOn = async (owner, vet) => (await owner.get(`/availability/v1/${vet.id}/slots`)).alertOn;

  test('fires once when an earlier slot opens, not a later one, and then ends', async () => {
    const { owner, vet, at } = await newScene(server);
    const other = await newOwner(server.url);
    const visits = [];
    for (const hours of [1, 2, 4]) visits.push(await book(other, vet, { startAt: at(hours) }));
    assert.equal((await owner.attempt('PUT', pathOf(vet))).status, 204);
    assert.deepEqual([await isOn(owner, vet), await isOn(other, vet)], [true, false]);

    await act(other, 'cancel', visits[2]);
    await act(other, 'cancel', await book(other, vet, { startAt: at(3) }));
    assert.deepEqual(await noticesOf(owner, vet), []);
    await book(other, vet, { startAt: at(9), replacesId: visits[1].id });
    assert.deepEqual(await noticesOf(owner, vet), ['slot_opened']);
    await act(other, 'cancel', visits[0]);
    assert.deepEqual(await noticesOf(owner, vet), ['slot_opened']);
    assert.equal(await isOn(owner, vet), false);
  });

  test('on a vet with nothing free fires on new hours, once they are listed', async () => {
    const { owner, vet } = await newScene(server);
    const [unwilling, admin] = [await newOwner(server.url), await newAdmin(server.url)];
    await vet.put(MINE, CLOSED);
    for (const each of [owner, unwilling]) await each.put(pathOf(vet));
    assert.equal((await unwilling.attempt('DELETE', pathOf(vet))).status, 204);
    await admin.post(`/vets/v1/${vet.id}/suspend`);
    await refused(unwilling.put(pathOf(vet)), 404, 'not_found');
    await vet.put(MINE, ALL_HOURS);
    assert.deepEqual(await noticesOf(owner, vet), []);
    await admin.post(`/vets/v1/${vet.id}/reinstate`);
    assert.deepEqual(await noticesOf(owner, vet), ['slot_opened']);
    assert.deepEqual(await noticesOf(unwilling, vet), []);
  });

  test('fires when time alone brings a slot into the window', async () => {
    const { owner, vet, at, goTo } = await newScene(server);
    const blockedDates = Array.from({ length: 15 }, (_each, days) => dateAt(at(days * 24)));
    await vet.put(MINE, { ...ALL_HOURS, blockedDates });
    await owner.put(pathOf(vet));
    await goTo(dateAt(at(24)), -1);
    assert.deepEqual(await noticesOf(owner, vet), []);
    await goTo(dateAt(at(24)));
    assert.deepEqual(await noticesOf(owner, vet), ['slot_opened']);
  });

  test('ends when the remembered time passes, or after 14 days', async () => {
    const { owner, vet, at, goTo } = await newScene(server);
    await owner.put(pathOf(vet));
    await goTo(at(1));
    assert.equal(await isOn(owner, vet), false);

    await vet.put(MINE, CLOSED);
    await owner.put(pathOf(vet));
    await goTo(at(1), 14 * DAY - 1);
    assert.equal(await isOn(owner, vet), true);
    await goTo(at(1), 14 * DAY);
    await vet.put(MINE, ALL_HOURS);
    assert.deepEqual(await noticesOf(owner, vet), []);
  });
});
