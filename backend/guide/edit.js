import { found, Refusal } from '../core/errors.js';
import { newId } from '../core/ids.js';
import { requireOwnPhoto } from '../files/store.js';
import { recordAdminAction } from '../users/adminActions.js';
import { presentArticle, stepsColumn } from './articles.js';

async function columnsFor(tx, admin, { steps, warningText, ...details }) {
  for (const { imageId } of steps ?? []) {
    await requireOwnPhoto(tx, admin, { id: imageId, purpose: 'guide', field: 'steps' });
  }
  return {
    ...details,
    steps: steps && stepsColumn(steps),
    warningText: warningText === null ? '' : warningText,
    updatedAt: tx.now,
  };
}

export async function addArticle(tx, admin, { published = false, warningText = '', ...details }) {
  const columns = await columnsFor(tx, admin, { ...details, published, warningText });
  const article = await tx.insert('guide_articles', { ...columns, id: newId(), revision: 1 });
  await recordAdminAction(tx, admin, 'add-article', article.id);
  return presentArticle(article);
}

export async function changeArticle(tx, admin, id, changes) {
  const { revision } = found(
    await tx.one('SELECT revision FROM guide_articles WHERE id = $1 FOR NO KEY UPDATE', [id]),
    'article',
  );
  if (changes.revision != null && changes.revision !== revision) {
    const message = 'This article was saved elsewhere since you opened it. Open it again first.';
    throw new Refusal('wrong_status', message);
  }
  const columns = await columnsFor(tx, admin, { ...changes, revision: revision + 1 });
  await recordAdminAction(tx, admin, 'change-article', id);
  return presentArticle(await tx.update('guide_articles', id, columns));
}
