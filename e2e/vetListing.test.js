import assert from 'node:assert/strict';
import { test } from 'node:test';
import { book, newAdmin, newOwner, newVet } from '../backend/testing/people.js';
import { assertAccessible, goToTab, press, see, startApp } from './support/index.js';
import { fillIn, giveVerdict } from './support/vetScreens.js';

const app = await startApp();

test('a rejected vet applies again, and is approved, suspended and reinstated', async () => {
  const name = 'Dr Tomas Lind';
  const applicant = await newVet(app.url, { approved: false, fullName: name });
  const vet = await app.open({ as: applicant });
  const admin = await app.open({ as: await newAdmin(app.url) });
  await see(admin, name);
  await assertAccessible(admin);

  await giveVerdict(admin, 'Reject', name, 'The number is wrong.');
  await see(vet, 'The number is wrong.');
  await press(vet, 'Apply again');
  await fillIn(vet, { 'Licence number': 'SAMPLE-9999' });
  await assertAccessible(vet);
  await press(vet, 'Time zone');
  await fillIn(vet, { 'Search time zones': 'poland' });
  await press(vet, /Warsaw time/);
  await press(vet, 'Submit application');
  await see(vet, "We're checking your licence");
  assert.equal((await applicant.get('/vets/v1/me')).timezone, 'Europe/Warsaw');

  await admin.reload();
  await see(admin, 'SAMPLE-9999');
  await giveVerdict(admin, 'Approve', name);
  await goToTab(vet, 'Dashboard');
  await goToTab(vet, 'Profile');
  await see(vet, /^Verified$/);

  await goToTab(admin, 'Vets');
  await giveVerdict(admin, 'Suspend', name);
  await see(vet, "These can't change while you are suspended.");
  await giveVerdict(admin, 'Reinstate', name);
  await see(vet, /^Verified$/);
});

test('a holiday blocks its dates and names the visit that it covers', async () => {
  const listed = await newVet(app.url);
  const startAt = '2027-02-02T10:00:00Z';
  await book(await newOwner(app.url), listed, { startAt });
  const vet = await app.open({ as: listed, path: '/availability' });

  await press(vet, 'Add days off');
  await fillIn(vet, { 'First day': '2027-02-01', 'Last day': '2027-02-03' });
  await press(vet, 'Add');
  await see(vet, /still booked: Biscuit/);
  await press(vet, 'Save changes');
  await see(vet, '1 visit lies outside your hours');
  await assertAccessible(vet);

  const { blockedDates } = await listed.get('/availability/v1/me');
  assert.deepEqual(blockedDates, ['2027-02-01', '2027-02-02', '2027-02-03']);
});
