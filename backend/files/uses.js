// SQL conditions that more than one domain must agree on.

/** The privacy rule: true while the vet has a visit for the pet that is not cancelled or declined. */
export const vetMaySeePet = (vetId, petId) => `EXISTS (
  SELECT FROM appointments WHERE pet_id = ${petId} AND vet_id = ${vetId}
    AND status IN ('requested', 'confirmed', 'completed', 'no_show'))`;

export const articleShowsImage = (imageId) =>
  `guide_articles.steps @> jsonb_build_array(jsonb_build_object('imageId', ${imageId}))`;
