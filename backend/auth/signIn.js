import { accountFor, findAccount } from '../users/accounts.js';
import { redeemCode, sendCode } from './codes.js';
import { openSession } from './sessions.js';

const signInChallenge = (email) => ({ subject: `sign-in:${email}`, email });

// By device, so that someone guessing at the sign-in screen cannot block a booking.
const reauthChallenge = ({ deviceId, email }) => ({ subject: `reauth:${deviceId}`, email });

export const sendSignInCode = (context, { email }, client) =>
  sendCode(context, { ...signInChallenge(email), client });

export const signIn = (context, { email, code }, client) =>
  redeemCode(context, { ...signInChallenge(email), code, client }, async (tx) =>
    openSession(tx, context.config, await accountFor(tx, email)),
  );

export const sendReauthCode = (context, user, client) =>
  sendCode(context, { ...reauthChallenge(user), client });

export const reauthenticate = (context, user, { code }, client) =>
  redeemCode(context, { ...reauthChallenge(user), code, client }, async (tx) =>
    openSession(tx, context.config, await findAccount(tx, user.id), user.deviceId),
  );
