import { expect, test } from './support/test.js';

test.use({ serviceWorkers: 'allow' });

const LESSON = 'gen-creation';
const XP = 90;

const expectSyncedOnce = async ({ learner, account, page }) => {
  await expect.poll(account.progress).toMatchObject({ xp: XP, streak: 1 });
  await expect(learner.text('today.offline')).toBeHidden();
  await expect(learner.xp(XP)).toBeVisible();

  const nextSync = page.waitForRequest('**/api/sync');
  await page.reload();
  await (await nextSync).response();
  await expect(learner.xp(XP)).toBeVisible();
  expect(await account.progress()).toMatchObject({ xp: XP });
};

test('9. a lesson finished in airplane mode is synced once', async ({
  learner,
  account,
  network,
  page,
}) => {
  await network.stored();
  await network.cut();
  await learner.play(await learner.startLesson(LESSON));
  await learner.proceed();
  await expect(learner.xp(XP)).toBeVisible();
  await expect(learner.text('today.offline')).toBeVisible();
  expect(await account.progress()).toMatchObject({ xp: 0 });

  await network.restore();
  await expectSyncedOnce({ learner, account, page });
});

test('9. the app reloads offline, in a lesson and after it, and loses nothing', async ({
  learner,
  account,
  network,
  page,
}) => {
  await network.stored();
  await network.cut();
  const steps = await learner.startLesson(LESSON);
  await learner.play(steps.slice(0, 3));
  await page.reload();
  await learner.startLesson(LESSON, 'resume');
  await learner.play(steps.slice(3));
  await learner.proceed();
  await page.reload();
  await expect(learner.xp(XP)).toBeVisible();
  await expect(learner.streak(1)).toBeVisible();
  expect(await account.progress()).toMatchObject({ xp: 0 });

  await network.restore();
  await expectSyncedOnce({ learner, account, page });
});

test('9. XP whose reply was lost is neither shown nor paid twice', async ({
  learner,
  account,
  network,
  page,
}) => {
  await network.loseReplies();
  await learner.play(await learner.startLesson(LESSON));
  await learner.proceed();
  await page.reload();
  await expect.poll(account.progress).toMatchObject({ xp: XP });
  await expect(learner.text('today.offline')).toBeVisible();
  await expect(learner.xp(XP)).toBeVisible();

  await network.cut();
  await network.restore();
  await expectSyncedOnce({ learner, account, page });
});
