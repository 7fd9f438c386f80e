import { createHash, randomBytes } from 'node:crypto';
import { UUID } from '../../rules/fields.js';

export { randomUUID as newId } from 'node:crypto';

/** A caller's id as a query parameter: a malformed one becomes null, which matches no row. */
export const idOrNull = (id) => (UUID.test(id) ? id : null);

/** 256 random bits, for a token, nonce or ticket. */
export const newSecret = () => randomBytes(32).toString('base64url');

export const hashOf = (text) => createHash('sha256').update(text).digest('base64url');
