import { samplePhoto } from '../../backend/testing/people.js';
import { checkbox, choosePhoto, field, press, see } from './page.js';

export async function fillIn(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

/** Sends the application of a fictional vet in Bristol. */
export async function applyThroughScreens(page) {
  await fillIn(page, {
    'Licence number': 'SAMPLE-1234',
    'Issuing body': 'Sample Veterinary Council',
    Clinic: 'Harbourside Vets',
    Address: '1 Example Quay',
    City: 'Bristol',
    Phone: '+44 117 496 0123',
  });
  const buffer = await samplePhoto().png().toBuffer();
  await choosePhoto(page, { name: 'licence.png', mimeType: 'image/png', buffer });
  await see(page, 'Photo attached.');
  await checkbox(page, 'Dog').click();
  await press(page, 'Submit application');
  await see(page, "We're checking your licence");
}

export async function giveVerdict(page, verdict, vetName, note = '') {
  await press(page, `${verdict} ${vetName}`);
  await field(page, 'Note to the vet').fill(note);
  await press(page, verdict);
}
