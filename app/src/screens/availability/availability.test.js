import { screen, waitFor } from '@testing-library/react-native';
import { pick, press } from '../../testing/gestures';
import { NO_CONNECTION, renderScreen, VET } from '../../testing/render';
import { savedSchedule } from '../../testing/vetAccount';
import { addDays, formatDate, today } from '../../utils/time';
import Availability from './Availability';

jest.mock('../../hooks/useDebounced', () => ({ useDebounced: (value) => value }));

const pickTime = (label, time) => pick(label, `2001-01-15T${time}`);
const pickDate = (label, date) => pick(label, `${date}T12:00`);

const inDays = (days) => addDays(today(), days);
const rule = (weekday, from, to) => ({ weekday, startMinute: from * 60, endMinute: to * 60 });
const SLOT = { startAt: `${inDays(3)}T10:15:00Z`, utcOffsetMinutes: 0 };
const VISIT = { ...SLOT, id: 'visit-1', petName: 'Biscuit' };

async function open(initial, outsideOf = () => []) {
  let saved = savedSchedule(initial);
  const opened = await renderScreen(Availability, {
    user: VET,
    routes: {
      'GET /availability/v1/me': () => saved,
      'PUT /availability/v1/me': ({ body }) =>
        (saved = savedSchedule({ ...body, visitsOutsideHours: outsideOf(body) })),
      'POST /availability/v1/me/preview': ({ body }) => ({
        timezone: 'Europe/London',
        slotMinutes: body.slotMinutes,
        days: [{ date: inDays(3), slots: body.rules.length > 0 ? [SLOT] : [] }],
        visitsOutsideHours: outsideOf(body),
      }),
    },
  });
  async function save() {
    await press('Save changes');
    await waitFor(() => expect(screen.queryByText('Save changes')).not.toBeOnTheScreen());
    return saved;
  }
  return { ...opened, save };
}

test('a new vet previews and saves a normal week in two taps', async () => {
  const { save } = await open();
  await screen.findByText(/No free times/);
  await press('09:00 to 17:00');
  await screen.findByText('10:15');
  expect((await save()).rules).toEqual([1, 2, 3, 4, 5].map((weekday) => rule(weekday, 9, 17)));
});

test('a day gets a second range and is copied over the chosen days', async () => {
  const { save } = await open({ rules: [rule(2, 7, 8), rule(5, 10, 11)] });
  await press('Monday: Closed');
  await pickTime('Monday hours 1 until', '12:00');
  await press('Add hours');
  await press('Copy to other days');
  for (const day of ['Wednesday', 'Thursday', 'Friday']) await press(day, 'checkbox');
  await press('Copy');

  expect((await save()).rules).toEqual([
    ...[1, 2].flatMap((weekday) => [rule(weekday, 9, 12), rule(weekday, 13, 17)]),
    rule(5, 10, 11),
  ]);
});

test('overlapping hours are marked at their day and never sent, but touching ones are fine', async () => {
  const { server, save } = await open({ rules: [rule(3, 9, 12), rule(3, 13, 17)] });
  await press(/^Wednesday/);
  await pickTime('Wednesday hours 2 from', '11:00');
  await screen.findByText('Wednesday has hours that overlap.');
  await press('Save changes');
  expect(screen.getAllByText('Wednesday has hours that overlap.')).toHaveLength(2);
  expect(server.sent('PUT /availability/v1/me')).toEqual([]);

  await pickTime('Wednesday hours 2 from', '12:00');
  await pickTime('Wednesday hours 2 until', '00:00');
  expect((await save()).rules).toEqual([rule(3, 9, 12), rule(3, 12, 24)]);
});

test('a holiday is one range, and time off that is over is dropped', async () => {
  const { save } = await open({
    blockedDates: [inDays(-9), inDays(20)],
    timeOff: [{ date: inDays(-9), startMinute: 60, endMinute: 120 }],
  });
  await press('Add days off');
  await pickDate('First day', inDays(5));
  await pickDate('Last day', inDays(4));
  await press('Add');
  await screen.findByText("The last day can't be before the first.");
  await pickDate('Last day', inDays(7));
  await press('Add');
  await screen.findByText(`${formatDate(inDays(5))} to ${formatDate(inDays(7))}`);
  await press(`Remove time off: ${formatDate(inDays(20))}, All day`);

  await press('Add hours off');
  await pickDate('Date', inDays(2));
  await pickTime('Until', '15:30');
  await press('Add');
  await screen.findByText('12:00 to 15:30');

  expect(await save()).toMatchObject({
    blockedDates: [5, 6, 7].map(inDays),
    timeOff: [{ date: inDays(2), startMinute: 720, endMinute: 930 }],
  });
});

test('a visit left outside the hours is named before saving, and opens afterwards', async () => {
  const { save, navigated } = await open({ rules: [rule(1, 9, 17)] }, ({ rules }) =>
    rules.length === 0 ? [VISIT] : [],
  );
  await press(/^Monday/);
  await press('Remove Monday hours 1');
  await screen.findByText(/Outside these hours, but still booked: Biscuit/);
  await save();

  await screen.findByText('1 visit lies outside your hours');
  await press(/^Biscuit/);
  expect(navigated).toEqual([{ name: 'VisitDetail', params: { visitId: 'visit-1' } }]);
});

test('a failed save says so and keeps the edits', async () => {
  const { server } = await open();
  server.routes['PUT /availability/v1/me'] = NO_CONNECTION;
  await press('Saturday: Closed');
  await press('Save changes');

  await screen.findByText(/couldn't reach the server/);
  expect(screen.getByRole('button', { name: 'Saturday: 09:00 to 17:00' })).toBeOnTheScreen();
});
