import { DAY } from '../../rules/time.js';
import { after } from '../core/clock.js';
import { articleShowsImage } from './uses.js';

/** A photo is uploaded before its form is saved, so an unused one gets a day's grace. */
export function sweepUnusedPhotos({ db, clock }) {
  return db.query(
    `DELETE FROM files WHERE id IN (
       SELECT id FROM files WHERE created_at < $1
         AND NOT EXISTS (SELECT FROM pets WHERE photo_id = files.id)
         AND NOT EXISTS (SELECT FROM vets WHERE photo_id = files.id)
         AND NOT EXISTS (SELECT FROM vets WHERE license_doc_id = files.id)
         AND (purpose <> 'guide'
           OR NOT EXISTS (SELECT FROM guide_articles WHERE ${articleShowsImage('files.id')}))
       FOR UPDATE SKIP LOCKED)`,
    [after(clock.now(), -DAY)],
  );
}
