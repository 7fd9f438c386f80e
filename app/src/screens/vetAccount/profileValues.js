import { VERIFIED_FIELDS, vetApplicationSchema } from '../../../../rules/vets.js';

const FIELDS = Object.keys(vetApplicationSchema.fields);

/** The part of a profile that its vet can edit. */
export const editableValuesOf = (profile) =>
  Object.fromEntries(FIELDS.map((name) => [name, profile[name]]));

export const changesBetween = (before, after) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([name, value]) => JSON.stringify(value ?? null) !== JSON.stringify(before[name] ?? null),
    ),
  );

export const needsReview = (changes) => VERIFIED_FIELDS.some((name) => name in changes);
