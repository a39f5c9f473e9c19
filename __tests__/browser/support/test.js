import { test as base, expect } from '@playwright/test';
import { DAY } from '../../../rules/dates.js';
import { LANGUAGES } from '../../../rules/languages.js';
import { ASSETS } from '../../../scripts/paths.js';
import { pathsInUse } from '../../../src/services/lessonContent.js';
import { openClock, START } from './clock.js';
import { createAccount } from './history.js';
import { openLearner } from './learner.js';
import { startSite } from './site.js';

const ACCOUNT_AGE = 30 * DAY;

// Runs in the page.
const uncached = async paths => {
  const options = { ignoreSearch: true };
  const copies = await Promise.all(
    paths.map(path => window.caches.match(`/content/${path}`, options)),
  );
  return paths.filter((_path, index) => !copies[index]);
};

export { expect };

export const test = base.extend({
  language: ['en', { option: true }],
  assets: [ASSETS, { option: true }],
  localMode: [true, { option: true }],

  site: async ({ assets, localMode }, provide) => {
    const site = await startSite({ assets, localMode });
    await provide(site);
    await site.close();
  },

  // The page closes before the server, so it never finds the server gone.
  context: async ({ site: _site, context }, provide) => {
    await provide(context);
    await Promise.all(context.pages().map(page => page.close()));
  },

  clock: [
    async ({ context, site }, provide) => {
      const clock = await openClock(context, site);
      await provide(clock);
      clock.restore();
    },
    { auto: true },
  ],

  /** Fails the test on any error, or request to another origin, not allowed. */
  errors: [
    async ({ context, site }, provide) => {
      const seen = [];
      const allowed = [];
      context.on('weberror', failure => seen.push(failure.error().stack));
      context.on('console', message => {
        if (message.type() === 'error') {
          seen.push(`${message.text()} (${message.location().url})`);
        }
      });
      context.on('request', request => {
        const { origin, protocol } = new URL(request.url());
        if (protocol !== 'data:' && origin !== site.url) {
          seen.push(`A request went to ${request.url()}`);
        }
      });
      await provide({ allow: pattern => allowed.push(pattern) });
      expect(
        seen.filter(text => !allowed.some(pattern => pattern.test(text))),
      ).toEqual([]);
    },
    { auto: true },
  ],

  /** Someone at the Welcome screen. */
  visitor: async ({ page, site, assets, language }, provide) => {
    const visitor = await openLearner(page, {
      url: site.url,
      assets,
      language,
    });
    await visitor.open();
    await provide(visitor);
  },

  /** An account that is old enough to be given a past. */
  account: async ({ site, clock, language }, provide) => {
    clock.setServer(START - ACCOUNT_AGE);
    const account = await createAccount(site.url, { language });
    await clock.set(START);
    await provide(account);
  },

  /** `account`, signed in and at Today. */
  learner: async ({ account, visitor }, provide) => {
    await visitor.signIn(account);
    await provide(visitor);
  },

  network: async (
    { context, page, site, errors, visitor, language },
    provide,
  ) => {
    const spoil = fault => {
      errors.allow(/^Failed to load resource: net::ERR_/);
      site.setFault(fault);
    };
    const user = { language, translation: LANGUAGES[language].edition };
    const paths = ['catalog.json', ...pathsInUse(visitor.library, user)];
    await provide({
      /** Waits until the service worker, which must be allowed, has it all. */
      stored: () =>
        expect
          .poll(() => page.evaluate(uncached, paths), { timeout: 90_000 })
          .toEqual([]),
      cut: () => {
        spoil('unreachable');
        return context.setOffline(true);
      },
      loseReplies: () => {
        spoil('lostReplies');
        return context.setOffline(false);
      },
      restore: () => {
        site.setFault(null);
        return context.setOffline(false);
      },
    });
  },
});
