// What several domains ask of the appointments table, as SQL. Arguments are SQL expressions.

/** True of a visit that holds its time: requested or confirmed, and not yet ended. */
export const isUpcoming = (now) => `status IN ('requested', 'confirmed') AND end_at > ${now}`;

/** The privacy rule: true while the vet has a visit for the pet that is not cancelled or declined. */
export const vetMaySeePet = (vetId, petId) => `EXISTS (
  SELECT FROM appointments WHERE pet_id = ${petId} AND vet_id = ${vetId}
    AND status IN ('requested', 'confirmed', 'completed', 'no_show'))`;
