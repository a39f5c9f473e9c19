import { openContent } from './support/content.js';
import { createAccount, lessonEvents } from './support/history.js';
import { restart } from './support/restart.js';
import { expect, test } from './support/test.js';

const signOut = async (learner, warning) => {
  await learner.openFromMe('settings.title');
  await learner.row(learner.t('settings.signOut')).click();
  const sheet = learner.sheet('settings.signOut');
  await expect(sheet).toContainText(learner.t(warning));
  await learner.named('button', learner.t('settings.signOut'), sheet).click();
  await expect(learner.button('welcome.start')).toBeVisible();
};

/** Opens the prayer focus, loses the connection, and prays: 5 XP wait unsent. */
const prayOffline = async (learner, network) => {
  await learner.row(learner.t('prayer.title')).click();
  await learner.button('prayer.amen').waitFor();
  await network.cut();
  await learner.button('prayer.amen').click();
  await expect(learner.xp(5)).toBeVisible();
};

const expectQueueKeptForOwner = async ({ learner, account, site }) => {
  const stranger = await createAccount(site.url);
  await learner.signIn(stranger);
  await expect(learner.xp(0)).toBeVisible();
  await signOut(learner, 'settings.allSent');
  expect(await account.progress()).toMatchObject({ xp: 0 });

  await learner.signIn(account);
  await expect(learner.xp(5)).toBeVisible();
  await expect.poll(account.progress).toMatchObject({ xp: 5 });
  expect(await stranger.progress()).toMatchObject({ xp: 0 });
};

// Runs in the page. Gives how many values it overwrote.
const overwriteStored = async ({ keyPattern, text }) => {
  const result = request =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const db = await result(window.indexedDB.open('lampstep'));
  const store = db.transaction('entries', 'readwrite').objectStore('entries');
  const keys = (await result(store.getAllKeys())).filter(key =>
    keyPattern.test(key),
  );
  await Promise.all(keys.map(key => result(store.put(text, key))));
  return keys.length;
};

/** Damages stored values while the app is closed, so that it cannot mend them. */
const damage = async (page, site, keyPattern, text) => {
  await page.goto(`${site.url}/favicon.png`);
  const count = await page.evaluate(overwriteStored, { keyPattern, text });
  expect(count).toBeGreaterThan(0);
};

test('the Bible and the daily goal change at once, and are kept', async ({
  learner,
  account,
  page,
}) => {
  const { t, library } = learner;
  await learner.openFromMe('settings.title');
  await learner.choose('goals.title', t('goals.names.200'));
  await learner.row(t('bibles.title')).click();
  await expect(learner.option(library.edition('NIV').name)).toBeDisabled();
  await learner.option(library.edition('KJV').name).click();
  await expect
    .poll(async () => (await account.state()).user)
    .toMatchObject({ dailyGoal: 200, translation: 'KJV' });

  await restart(page);
  await expect(learner.named('progressbar', t('goals.title'))).toHaveAttribute(
    'aria-valuemax',
    '200',
  );
  await learner.startLesson('gen-creation');
  const [card] = await (
    await openContent({ translation: 'KJV' })
  ).stepsOf('gen-creation');
  await expect(learner.shown(card.verse.text)).toBeVisible();
});

test('signing out with unsent work keeps it for that account only', async ({
  learner,
  account,
  network,
  site,
}) => {
  await prayOffline(learner, network);
  await signOut(learner, 'settings.unsent');
  await network.restore();
  await expectQueueKeptForOwner({ learner, account, site });
});

test('a refused token returns to Welcome, and keeps the queue for that account only', async ({
  account,
  visitor: learner,
  network,
  site,
  page,
  errors,
}) => {
  errors.allow(/status of 401.*api\/sync/);
  const reply = page.waitForResponse('**/api/auth/sign-in');
  await learner.signIn(account);
  const { token } = await (await reply).json();
  await prayOffline(learner, network);
  await fetch(`${site.url}/api/auth/sign-out`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
  });

  await network.restore();
  await expect(learner.alert('refusals.token_refused')).toBeVisible();
  await expectQueueKeptForOwner({ learner, account, site });
});

for (const [kind, text] of [
  ['cut short', '{"revision":3,"progr'],
  ['of the wrong shape', '{"progress":null,"user":7,"records":[]}'],
]) {
  test(`with stored data ${kind}, the app starts and progress returns`, async ({
    account,
    visitor,
    page,
    site,
    errors,
  }) => {
    // The browser asks for one when it shows a file that is not our page.
    errors.allow(/status of 404.*favicon\.ico/);
    await account.seed(lessonEvents(visitor.catalog.lessons[0]));
    await visitor.signIn(account);
    await visitor.startLesson(visitor.catalog.lessons[1].id);

    await damage(page, site, /(?<!\/session)$/, text);
    await visitor.open();
    await expect(visitor.xp(90)).toBeVisible();
    await expect(visitor.streak(1)).toBeVisible();

    await damage(page, site, /./, text);
    await visitor.open();
    await visitor.signIn(account);
    await expect(visitor.xp(90)).toBeVisible();
    await visitor.pray();
    await expect.poll(account.progress).toMatchObject({ xp: 95 });
  });
}
