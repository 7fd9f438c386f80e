import { escapeLike, fold } from '../core/searchText.js';

const RECOUNT_LOCK = 2;

/** Brings these cities up to date, each spelt as most of its vets spell it. */
export async function recountCities(tx, cityKeys) {
  // One at a time, or two vets of a city could each count without the other.
  await tx.query('SELECT pg_advisory_xact_lock($1)', [RECOUNT_LOCK]);
  await tx.query('DELETE FROM cities WHERE city_key = ANY ($1)', [cityKeys]);
  await tx.query(
    `INSERT INTO cities (city_key, city, vets)
     SELECT city_key, mode() WITHIN GROUP (ORDER BY city), count(*) FROM vets
     WHERE listed AND city_key = ANY ($1) GROUP BY city_key`,
    [cityKeys],
  );
}

/** Cities with a listed vet and a word that starts with `q`, the best served first. */
export async function suggestCities(db, { q, limit }) {
  const typed = fold(q ?? '');
  const items = await db.query(
    `SELECT city FROM cities WHERE city_key LIKE $1 OR city_key LIKE $2
     ORDER BY city_key = $3 DESC, vets DESC, city_key LIMIT $4`,
    [`${escapeLike(typed)}%`, `% ${escapeLike(typed)}%`, typed, limit],
  );
  return { items, nextCursor: null };
}
