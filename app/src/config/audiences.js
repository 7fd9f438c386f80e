/** Who is using the app. Each route lists the audiences that may open it. */
export const AUDIENCE = {
  signedOut: 'signedOut',
  newcomer: 'newcomer', // has not chosen a role
  leaving: 'leaving', // has asked for their data to be deleted
  owner: 'owner',
  admin: 'admin',
  newVet: 'newVet', // has not applied yet
  applicant: 'applicant', // pending or rejected, and never verified
  vet: 'vet', // verified now or once
};

const { owner, admin, newVet, applicant, vet } = AUDIENCE;
export const MEMBERS = [owner, admin, newVet, applicant, vet];

export function audienceOf(user, vetProfile) {
  if (!user) return AUDIENCE.signedOut;
  if (user.deletionRequestedAt) return AUDIENCE.leaving;
  if (!user.role) return AUDIENCE.newcomer;
  if (user.role !== 'vet') return AUDIENCE[user.role];
  if (!vetProfile) return newVet;
  return vetProfile.wasVerified ? vet : applicant;
}
