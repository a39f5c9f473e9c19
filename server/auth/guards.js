import { Refusal } from '../http/refusal.js';
import { findCaller } from './tokens.js';

// These are onRequest hooks, so that a stranger's body is never parsed.

/** Sets `request.caller`: `{userId, language, role}` and the session's keys. */
export const signedIn = async request => {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  request.caller =
    token && (await findCaller(request.server.db, token, Date.now()));
  if (!request.caller) {
    throw new Refusal('token_refused');
  }
};

export const moderatorsOnly = async request => {
  await signedIn(request);
  if (request.caller.role !== 'moderator') {
    throw new Refusal('forbidden');
  }
};
