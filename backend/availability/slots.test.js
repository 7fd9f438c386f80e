import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, dateAt, HOUR, MINUTE } from '../../rules/time.js';
import { bookingWindow, freeSlotsByDay, overlap } from './slots.js';
import { naiveDays, nextClockChange } from './testing/naiveSlots.js';

const CASES = JSON.parse(readFileSync(new URL('testing/slotCases.json', import.meta.url)));

const parseSpan = ({ startAt, endAt }) => ({
  startAt: Date.parse(startAt),
  endAt: Date.parse(endAt),
});

const inputOf = ({ now, held, ...diary }) => [
  { ...diary, held: held.map(parseSpan) },
  bookingWindow(Date.parse(now)),
];

const startsByDate = (days) =>
  Object.fromEntries(
    days
      .filter(({ slots }) => slots.length > 0)
      .map(({ date, slots }) => [
        date,
        slots.map(({ startAt }) => new Date(startAt).toISOString().replace('.000', '')),
      ]),
  );

for (const example of CASES) {
  test(example.name, () => {
    assert.deepEqual(startsByDate(freeSlotsByDay(...inputOf(example))), example.expected);
  });
}

// A new process for each, so that nothing remembered in one zone answers for another.
for (const TZ of ['America/Los_Angeles', 'Australia/Lord_Howe', 'Pacific/Kiritimati']) {
  test(`every case has the same answer in a process that runs in ${TZ}`, () => {
    const script = `
      import { freeSlotsByDay } from '${new URL('slots.js', import.meta.url)}';
      const inputs = JSON.parse(process.argv[1]);
      console.log(JSON.stringify(inputs.map((input) => freeSlotsByDay(...input))));`;
    const args = ['--input-type=module', '--eval', script, JSON.stringify(CASES.map(inputOf))];
    const answers = JSON.parse(execFileSync(process.execPath, args, { env: { TZ } }));
    assert.deepEqual(
      answers.map(startsByDate),
      CASES.map((example) => example.expected),
    );
  });
}

// Changes at midnight, by half an hour, by two hours, for Ramadan, and on both sides of the date line.
const AWKWARD_ZONES = `Europe/London America/New_York America/Santiago America/Havana America/Nuuk
  America/St_Johns Atlantic/Azores Africa/Cairo Africa/Casablanca Asia/Beirut Asia/Kathmandu
  Australia/Lord_Howe Antarctica/Troll Pacific/Chatham Pacific/Kiritimati Pacific/Pago_Pago`;

const zones = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...AWKWARD_ZONES.split(/\s+/)) },
  { weight: 1, arbitrary: fc.constantFrom(...Intl.supportedValuesOf('timeZone')) },
);

// Mostly around the small hours, when clocks change.
const minutes = fc.oneof(
  fc.constantFrom(0, 30, 60, 90, 120, 135, 150, 180, 210, 240, 1380, 1410, 1440),
  fc.integer({ min: 0, max: 1440 }),
);

/** Ranges of one day that may touch but never overlap. */
const ranges = fc
  .tuple(fc.uniqueArray(minutes, { minLength: 2, maxLength: 5 }), fc.boolean())
  .map(([cuts, touching]) =>
    cuts
      .sort((a, b) => a - b)
      .map((startMinute, index) => ({ startMinute, endMinute: cuts[index + 1] }))
      .filter(({ endMinute }, index) => endMinute && (touching || index % 2 === 0))
      .reverse(),
  );

const few = (arbitrary) => fc.array(arbitrary, { maxLength: 4 });
const upTo = (max, unit = 1) => fc.integer({ min: 0, max }).map((count) => count * unit);

/** A diary, and a moment whose booking window holds the zone's clock change or ends near it. */
const situations = fc
  .record({
    timezone: zones,
    season: upTo(1000, DAY),
    lead: fc.oneof(upTo(15 * 48, HOUR / 2), upTo(15 * DAY)),
    slotMinutes: fc.constantFrom(15, 30, 60),
    week: fc.array(ranges, { minLength: 7, maxLength: 7 }),
    blocked: few(upTo(8, DAY)),
    off: few(fc.tuple(upTo(2, DAY), ranges)),
    visits: few(fc.tuple(upTo(200, 15 * MINUTE), fc.constantFrom(15, 30, 60))),
  })
  .map(({ timezone, season, lead, slotMinutes, week, blocked, off, visits }) => {
    const change = nextClockChange(timezone, Date.UTC(2027) + season);
    const diary = {
      timezone,
      slotMinutes,
      rules: week.flatMap((day, weekday) => day.map((range) => ({ weekday, ...range }))),
      blockedDates: blocked.map((offset) => dateAt(change - 4 * DAY + offset)),
      timeOff: off.map(([offset, [range]]) => ({ date: dateAt(change - DAY + offset), ...range })),
      held: visits.map(([offset, length]) => ({
        startAt: change - DAY + offset,
        endAt: change - DAY + offset + length * MINUTE,
      })),
    };
    return { diary, now: change - lead };
  });

test('slots agree with a naive reference, keep to their range and never overlap', () => {
  const property = fc.property(situations, ({ diary, now }) => {
    const days = freeSlotsByDay(diary, bookingWindow(now));
    const expected = naiveDays(diary, now);
    assert.deepEqual(
      days,
      expected.map(({ date, slots }) => ({ date, slots })),
    );

    let previousEnd = 0;
    for (const [index, { slots }] of days.entries()) {
      for (const { startAt } of slots) {
        const endAt = startAt + diary.slotMinutes * MINUTE;
        assert.ok(startAt >= previousEnd);
        assert.ok(expected[index].ranges.some((r) => r.startAt <= startAt && endAt <= r.endAt));
        assert.ok(!diary.held.some((visit) => overlap(visit, { startAt, endAt })));
        previousEnd = endAt;
      }
    }
  });
  fc.assert(property, { seed: 1, numRuns: Number(process.env.PROPERTY_RUNS ?? 200) });
});
