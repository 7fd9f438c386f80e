import * as fc from 'fast-check';
import { addDays } from '../../utils/time';
import { datesOf, holidaysIn, withHoliday, withoutHoliday } from './timeOff';
import { faultOn, nextRange, withRanges } from './week';

const SEEDED = { seed: 1, numRuns: 200 };

// The span covers a leap day and the device's clock change.
const day = fc.nat(60).map((days) => addDays('2028-02-15', days));

test('holidays stand for exactly the blocked dates, and each is removed alone', () => {
  const holiday = fc
    .tuple(day, fc.nat(9))
    .map(([first, n]) => ({ first, last: addDays(first, n) }));
  fc.assert(
    fc.property(fc.array(holiday, { minLength: 1 }), (added) => {
      const dates = added.reduce(withHoliday, []);
      const [first, ...others] = holidaysIn(dates);
      expect([first, ...others].flatMap(datesOf)).toEqual(dates);
      expect(holidaysIn(withoutHoliday(dates, first))).toEqual(others);
    }),
    SEEDED,
  );
});

test('added hours never make a sound day faulty, unless they are left blank', () => {
  fc.assert(
    fc.property(fc.nat(1380), fc.nat(1380), (startMinute, extra) => {
      const ranges = [{ startMinute, endMinute: Math.min(startMinute + 60 + extra, 1440) }];
      for (let next = nextRange(ranges); next.startMinute !== null; next = nextRange(ranges)) {
        ranges.push(next);
        expect(faultOn({ rules: withRanges([], [1], ranges), slotMinutes: 60 }, 1)).toBeNull();
      }
    }),
    SEEDED,
  );
});
