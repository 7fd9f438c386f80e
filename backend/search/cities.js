import { escapeLike, fold } from '../core/searchText.js';

/** Cities with a listed vet and a word that starts with `q`: the best served first, as most spell it. */
export async function suggestCities(db, { q, limit }) {
  const items = await db.query(
    `SELECT mode() WITHIN GROUP (ORDER BY city) AS city FROM vets
     WHERE listed AND (city_key LIKE $1 || '%' OR city_key LIKE '% ' || $1 || '%')
     GROUP BY city_key ORDER BY city_key = $2 DESC, count(*) DESC, city_key LIMIT $3`,
    [escapeLike(fold(q ?? '')), fold(q ?? ''), limit],
  );
  return { items, nextCursor: null };
}
