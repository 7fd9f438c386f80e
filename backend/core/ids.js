import { createHash } from 'node:crypto';
import { UUID } from '../../rules/fields.js';

export { randomUUID as newId } from 'node:crypto';

/** A caller's id as a query parameter: a malformed one becomes null, which matches no row. */
export const idOrNull = (id) => (UUID.test(id) ? id : null);

export const hashOf = (text) => createHash('sha256').update(text).digest('base64url');
