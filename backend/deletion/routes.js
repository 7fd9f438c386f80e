import { requestDeletion, undoDeletion } from './request.js';

export function routes(app, { transaction }) {
  app.post(
    '/users/v1/me/deletion',
    { config: { access: 'signedIn', fresh: true } },
    async ({ user }, reply) => {
      await transaction((tx) => requestDeletion(tx, user));
      return reply.code(204).send();
    },
  );

  app.delete(
    '/users/v1/me/deletion',
    { config: { access: 'signedIn' } },
    async ({ user }, reply) => {
      await transaction((tx) => undoDeletion(tx, user));
      return reply.code(204).send();
    },
  );
}
