import { listQuery } from '../../rules/fields.js';
import {
  feedSchema,
  postChangesSchema,
  postOrReplySchema,
  reportSchema,
} from '../../rules/forum.js';
import { listOpenReports, moderate, reportPost, VERDICTS } from './moderation.js';
import { listFeed, readThread } from './posts.js';
import { createPost, deletePost, editPost } from './write.js';

export function routes(app, { db, transaction }) {
  app.get('/forum/v1/posts', { schema: { querystring: feedSchema } }, ({ user, query }) =>
    listFeed(db, user, query),
  );

  app.post(
    '/forum/v1/posts',
    { schema: { body: postOrReplySchema } },
    async ({ user, body }, reply) =>
      reply.code(201).send(await transaction((tx) => createPost(tx, user, body))),
  );

  app.get('/forum/v1/posts/:id', ({ user, params }) => readThread(db, user, params.id));

  app.patch(
    '/forum/v1/posts/:id',
    { schema: { body: postChangesSchema } },
    ({ user, params, body }) => transaction((tx) => editPost(tx, user, params.id, body)),
  );

  app.delete('/forum/v1/posts/:id', async ({ user, params }, reply) => {
    await deletePost(db, user, params.id);
    return reply.code(204).send();
  });

  app.post(
    '/forum/v1/posts/:id/reports',
    { schema: { body: reportSchema } },
    async ({ user, params, body }, reply) =>
      reply.code(201).send(await transaction((tx) => reportPost(tx, user, params.id, body))),
  );

  app.get(
    '/forum/v1/reports',
    { config: { access: 'admin' }, schema: { querystring: listQuery() } },
    ({ user, query }) => listOpenReports(db, user, query),
  );

  for (const verdict of Object.keys(VERDICTS)) {
    app.post(
      `/forum/v1/posts/:id/${verdict}`,
      { config: { access: 'admin', fresh: true } },
      async ({ user, params }, reply) => {
        await transaction((tx) => moderate(tx, user, params.id, verdict));
        return reply.code(204).send();
      },
    );
  }
}
