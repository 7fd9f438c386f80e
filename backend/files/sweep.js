import { DAY } from '../../rules/time.js';
import { after } from '../core/clock.js';
import { articleShowsImage } from './uses.js';

const IS_UNUSED = `
  NOT EXISTS (SELECT FROM pets WHERE photo_id = files.id)
  AND NOT EXISTS (SELECT FROM vets WHERE photo_id = files.id)
  AND NOT EXISTS (SELECT FROM vets WHERE license_doc_id = files.id)
  AND (purpose <> 'guide'
    OR NOT EXISTS (SELECT FROM guide_articles WHERE ${articleShowsImage('files.id')}))`;

/** A photo is uploaded before its form is saved, so an unused one gets a day's grace. */
export const sweepUnusedPhotos = ({ transaction }) =>
  transaction(async (tx) => {
    const locked = await tx.query(
      `SELECT id FROM files WHERE created_at < $1 AND ${IS_UNUSED} FOR UPDATE SKIP LOCKED`,
      [after(tx.now, -DAY)],
    );
    // Asked again, because the search cannot see a form that was saved while it ran.
    await tx.query(`DELETE FROM files WHERE id = ANY ($1) AND ${IS_UNUSED}`, [
      locked.map(({ id }) => id),
    ]);
  });
