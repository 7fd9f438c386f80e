import { notFound, Refusal } from '../errors.js';

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large', 'That request is too large.');
  if (error.statusCode === 414 || error.statusCode === 404) return notFound('address');
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal('invalid', 'That request could not be read. Send valid JSON.');
  }
  return null;
}

/** Every error leaves as `{error, message, fields?}`. */
export function answerError(error, request, reply) {
  const refusal = refusalFor(error);
  if (!refusal) {
    request.log.error({ err: error, route: request.routeOptions?.url }, 'A request failed');
    return reply.code(500).send({ error: 'internal', message: 'Something went wrong. Try again.' });
  }
  if (refusal.cause) request.log.warn({ err: refusal.cause }, refusal.message);
  const { statusCode, code, message, details } = refusal;
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  return reply.code(statusCode).send({ error: code, message, ...details });
}

export function answerNotFound() {
  throw notFound('address');
}
