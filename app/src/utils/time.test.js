import { startAtNoon } from '../testing/clock';
import {
  formatDay,
  formatDeviceTime,
  formatMinute,
  formatSpan,
  formatTime,
  formatWeekday,
} from './time';

const at = (startAt, utcOffsetMinutes) => ({ startAt, utcOffsetMinutes });

startAtNoon();

test("times read as on the clinic's clock", () => {
  expect(formatTime(at('2027-01-28T03:15:00Z', 345))).toBe('09:00');
  expect(formatSpan({ ...at('2027-01-28T13:30:00Z', 60), endAt: '2027-01-28T14:00:00Z' })).toBe(
    'Today, 14:30 to 15:00',
  );
  expect([formatMinute(0), formatMinute(870), formatWeekday(0)]).toEqual([
    '00:00',
    '14:30',
    'Sunday',
  ]);
});

test("a clinic's time is right even if this device's clocks skip it", () => {
  expect(formatTime(at('2027-03-28T06:30:00Z', -300))).toBe('01:30');
});

test("today and tomorrow are the clinic's", () => {
  expect(formatDay(at('2027-01-28T20:00:00Z', 780))).toBe('Today');
  expect(formatDay(at('2027-01-28T20:00:00Z', 540))).toBe('Tomorrow');
  expect(formatDay(at('2027-02-01T09:00:00Z', 0))).toMatch(/^Mon,? 1 Feb$/);
  expect(formatDay(at('2025-02-03T09:00:00Z', 0))).toMatch(/2025$/);
});

test("the device's time is added only when it differs, with its day when that does", () => {
  expect(formatDeviceTime(at('2027-07-01T09:00:00Z', 60))).toBeNull();
  expect(formatDeviceTime(at('2027-01-28T15:30:00Z', -300))).toBe('15:30 where you are');
  expect(formatDeviceTime(at('2027-01-28T22:00:00Z', 660))).toMatch(
    /^Thu,? 28 Jan, 22:00 where you are$/,
  );
});
