import { DAY } from '../../rules/dates.js';
import { createObservable } from '../utils/observable';
import { openAccount } from './account';

const TOKEN_RENEWAL_AGE = 7 * DAY;

/** Who is signed in on this phone. `account` is null when nobody is. */
export const openSession = async ({ api, onRefusal, ...shared }) => {
  const { storage, clock } = shared;
  const account = createObservable(null);
  let tokensToRevoke = (await storage.tokensToRevoke.read()) ?? [];
  let active = null;

  const leave = () => {
    active?.account.sync.stop();
    active = null;
    account.set(null);
    return storage.session.remove();
  };

  const revokeOldTokens = async () => {
    for (const token of tokensToRevoke) {
      const failure = await api('auth/sign-out', { token, body: {} }).then(
        () => null,
        error => error.code,
      );
      if (!failure || failure === 'token_refused') {
        tokensToRevoke = tokensToRevoke.filter(other => other !== token);
        await storage.tokensToRevoke.keep(tokensToRevoke);
      }
    }
  };

  // Each sign-in has its own token, so that a request that outlives a sign-out
  // can never carry one account's events under another's name.
  const open = async credentials => {
    const signIn = { ...credentials };

    const call = async (path, body) => {
      const { token } = signIn;
      try {
        return await api(path, { token, body });
      } catch (error) {
        const isCurrent = active === signIn && signIn.token === token;
        if (error.code === 'token_refused' && isCurrent) {
          onRefusal(error);
          await leave();
        }
        throw error;
      }
    };

    const renew = async () => {
      const { token } = await call('auth/refresh', {});
      const renewed = { token, issuedAt: clock.now() };
      // Using the new token ends the old one, so it must be stored first.
      if (active === signIn) {
        await storage.session.write({ ...credentials, ...renewed });
        Object.assign(signIn, renewed);
      }
    };

    let renewal = null;
    const request = async (path, body) => {
      if (clock.now() - signIn.issuedAt > TOKEN_RENEWAL_AGE) {
        // The old token still works, and the next request tries again.
        renewal ??= renew().catch(() => {});
        await renewal;
        renewal = null;
      }
      return call(path, body);
    };

    const { user } = credentials;
    signIn.account = await openAccount({ ...shared, user, request, onRefusal });
    active = signIn;
    return signIn.account;
  };

  const enter = path => async form => {
    const { token, user } = await api(path, { body: form });
    const credentials = { token, user, issuedAt: clock.now() };
    await storage.session.write(credentials);
    // Waiting for the first sync keeps a returning learner from seeing 0 XP.
    await (await open(credentials)).sync.wake();
    account.set(active?.account ?? null);
  };

  const saved = await storage.session.read();
  if (saved) {
    account.set(await open(saved));
  }

  return {
    account,
    signUp: enter('auth/sign-up'),
    signIn: enter('auth/sign-in'),

    /** Works offline too: the token is revoked when the server can be reached. */
    signOut: async () => {
      tokensToRevoke = [...tokensToRevoke, active.token];
      await leave();
      await storage.tokensToRevoke.keep(tokensToRevoke);
      await revokeOldTokens();
    },

    wake: () => Promise.all([revokeOldTokens(), active?.account.sync.wake()]),
  };
};
