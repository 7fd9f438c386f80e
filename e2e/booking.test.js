import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bookConfirmed, newOwner, newVet } from '../backend/testing/people.js';
import { MINUTE } from '../rules/time.js';
import {
  assertAccessible,
  button,
  enterCode,
  field,
  press,
  radio,
  see,
  startApp,
  text,
} from './support/index.js';

const app = await startApp({ now: '2027-01-28T08:00:00Z' });
const TWO_O_CLOCK = '2027-01-28T14:00:00.000Z';
const visitsOf = async (person) => (await person.get('/appointments/v1?scope=upcoming')).items;
const seeRequested = (page) => see(page, /^Requested$/);

async function readyToConfirm(vet, reason = 'Sore paw') {
  const owner = await newOwner(app.url);
  const page = await app.open({ as: owner, path: `/book/${vet.id}?startAt=${TWO_O_CLOCK}` });
  await field(page, 'Reason').fill(reason);
  return { owner, page };
}

test('Home to Requested in 4 taps', async () => {
  await newVet(app.url, { city: 'Bath' });
  const owner = await newOwner(app.url, { city: 'Bath' });
  const page = await app.open({ as: owner });
  await press(page.getByRole('main'), 'Find a vet');
  await press(page, 'Today, 10:00');
  await radio(page, 'Check-up').click();
  await assertAccessible(page);
  await press(page, 'Confirm request');

  await seeRequested(page);
  const [{ startAt, petId, reason }] = await visitsOf(owner);
  assert.deepEqual(
    [startAt, petId, reason],
    ['2027-01-28T10:00:00.000Z', owner.pet.id, 'Check-up'],
  );
});

test('4. Double booking', async () => {
  const vet = await newVet(app.url);
  const racers = [await readyToConfirm(vet), await readyToConfirm(vet)];
  await Promise.all(racers.map(({ page }) => press(page, 'Confirm request')));
  const outcomes = await Promise.all(
    racers.map(({ page }) =>
      text(page, /^(Requested|That slot was just taken)$/)
        .first()
        .innerText(),
    ),
  );
  assert.deepEqual(outcomes.toSorted(), ['Requested', 'That slot was just taken']);
  assert.equal((await visitsOf(vet)).length, 1);

  const { owner, page } = racers[outcomes.indexOf('That slot was just taken')];
  await press(page, 'Today, 14:30');
  await press(page, 'Confirm request');
  await seeRequested(page);
  assert.equal((await visitsOf(owner))[0].reason, 'Sore paw');
});

test('Booking says before Confirm that its slot has gone', async () => {
  const vet = await newVet(app.url);
  const { page } = await readyToConfirm(vet);
  await bookConfirmed(await newOwner(app.url), vet, { startAt: TWO_O_CLOCK });
  await see(page, 'That slot was just taken');
  await assertAccessible(page);
});

test('a lost reply is retried into one booking', async () => {
  const vet = await newVet(app.url);
  const { owner, page } = await readyToConfirm(vet);
  const loseReply = async (route) => route.fetch().then(() => route.abort());
  await page.route(/\/api\/appointments\/v1$/, loseReply, { times: 1 });
  await press(page, 'Confirm request');
  await see(page, 'You already have this time for Biscuit');
  assert.equal(await text(page, 'That slot was just taken').count(), 0);

  await press(page, 'Confirm request');
  await seeRequested(page);
  assert.equal((await visitsOf(owner)).length, 1);
});

test('a pet is added without losing the slot or the reason', async () => {
  const { owner, page } = await readyToConfirm(await newVet(app.url), 'First jabs');
  await press(page, 'Add a pet');
  await field(page, 'Name').fill('Miso');
  await field(page, 'Species').selectOption({ label: 'Cat' });
  await press(page, 'Save');
  await page.getByRole('radio', { name: 'Miso', checked: true }).waitFor();
  await press(page, 'Confirm request');

  await seeRequested(page);
  const [{ startAt, pet, reason }] = await visitsOf(owner);
  assert.deepEqual([startAt, pet.name, reason], [TWO_O_CLOCK, 'Miso', 'First jabs']);
});

test('a whole booking from the keyboard', async () => {
  await newVet(app.url, { city: 'York' });
  const owner = await newOwner(app.url, { city: 'York' });
  const page = await app.open({ as: owner });

  async function tabTo(control, key) {
    await control.waitFor();
    for (let tabs = 0; !(await control.evaluate((one) => one === document.activeElement)); tabs++) {
      assert.ok(tabs < 60, `Tab never reaches ${control}`);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press(key);
  }
  await tabTo(button(page.getByRole('main'), 'Find a vet'), 'Enter');
  await tabTo(button(page, /^Dr Amara Okoye/), 'Enter');
  await tabTo(radio(page, /29 Jan/), 'Space');
  await tabTo(button(page, 'Tomorrow, 11:00'), 'Enter');
  await tabTo(radio(page, 'Video call'), 'Space');
  await tabTo(radio(page, 'Unwell'), 'Space');
  await tabTo(button(page, 'Confirm request'), 'Enter');

  await seeRequested(page);
  const [{ startAt, visitType, reason }] = await visitsOf(owner);
  assert.deepEqual([startAt, visitType, reason], ['2027-01-29T11:00:00.000Z', 'video', 'Unwell']);
});

test('re-authentication resumes the booking', async () => {
  const { owner, page } = await readyToConfirm(await newVet(app.url));
  await app.advance(20 * MINUTE);
  await press(page, 'Confirm request');
  await see(page, "Confirm it's you");
  assert.deepEqual(await visitsOf(owner), []);

  await enterCode(page);
  await seeRequested(page);
  assert.deepEqual(
    (await visitsOf(owner)).map(({ reason }) => reason),
    ['Sore paw'],
  );
});
