/** SQL that is true of a guide article with this image in one of its steps. */
export const articleShowsImage = (imageId) =>
  `guide_articles.steps @> jsonb_build_array(jsonb_build_object('imageId', ${imageId}))`;
