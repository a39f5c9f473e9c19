import { DAY } from '../../rules/dates.js';
import { recordKeys } from '../../rules/records.js';
import { lessonEvents, prayerEvents } from './support/history.js';
import { expect, test } from './support/test.js';

const recordsOf = async (account, kind) =>
  Object.keys((await account.state()).records).filter(key =>
    key.startsWith(kind),
  );

const setProgress = (learner, done) =>
  learner.text('today.setToDo', { done, total: 4, xp: 25, multiplier: 1.5 });

test.describe('in Seoul', () => {
  test.use({ timezoneId: 'Asia/Seoul' });

  const EVENING = '2027-02-10T23:50+09:00';
  const AFTER_MIDNIGHT = '2027-02-11T00:02+09:00';

  const day = (learner, kind, date) =>
    learner.named('img', learner.t(`streak.day.${kind}`, { date }));

  test('Today turns to a new set at midnight', async ({ learner, clock }) => {
    await clock.set(EVENING);
    await learner.pray();
    await expect(setProgress(learner, 1)).toBeVisible();

    await clock.set(AFTER_MIDNIGHT);
    await expect(setProgress(learner, 0)).toBeVisible();
    await expect(day(learner, 'studied', 'February 10')).toBeVisible();
    await expect(learner.streak(1)).toBeVisible();
    await learner.pray();
    await expect(learner.streak(2)).toBeVisible();
  });

  test('a lesson finished after midnight counts for the later date', async ({
    learner,
    account,
    clock,
  }) => {
    await clock.set(EVENING);
    const steps = await learner.startLesson('gen-creation');
    await learner.play(steps.slice(0, -1));
    await clock.set(AFTER_MIDNIGHT);
    await learner.play(steps.slice(-1));
    await learner.proceed();

    await expect(day(learner, 'missed', 'February 10')).toBeVisible();
    await expect(day(learner, 'studied', 'February 11')).toBeVisible();
    await expect(setProgress(learner, 1)).toBeVisible();
    await expect
      .poll(() => recordsOf(account, recordKeys.span('')))
      .toEqual([recordKeys.span('2027-02-11')]);
  });
});

test('the quiz card leads to the first lesson until one is finished', async ({
  learner,
}) => {
  await learner.row(learner.t('today.quiz')).click();
  const steps = await learner.stepsOf('gen-creation');
  expect(await learner.shownStep(steps)).toBe(steps[0]);
});

test('the quiz asks five questions, and unlocks an artwork with its story line', async ({
  account,
  visitor,
}) => {
  await account.seed(lessonEvents(visitor.catalog.lesson('gen-creation')), 3);
  await visitor.signIn(account);
  await visitor.row(visitor.t('today.quiz')).click();
  const played = await visitor.playOut(await visitor.stepsOf('gen-creation'));
  expect(played.filter(({ type }) => type !== 'verse')).toHaveLength(5);
  await expect(visitor.text('common.xpGained', { xp: 65 })).toBeVisible();
  await expect(visitor.text('finish.artwork')).toBeVisible();

  const prefix = recordKeys.artwork('');
  await expect.poll(() => recordsOf(account, prefix)).toHaveLength(1);
  const [key] = await recordsOf(account, prefix);
  const { lessonId, stepIndex } = visitor.catalog.card(key.replace(prefix, ''));
  const { story } = (await visitor.stepsOf(lessonId))[stepIndex];
  await expect(visitor.shown(story)).toBeVisible();
});

test('a lesson a day earns Noah and the 7-day celebration on the seventh', async ({
  learner,
  account,
  clock,
  page,
}) => {
  const { catalog, t } = learner;
  const lessons = catalog.hero('noah').lessons.map(catalog.lesson);
  for (const lesson of lessons.slice(0, 6)) {
    await account.seed(lessonEvents(lesson));
    await clock.advance(DAY);
  }
  await page.reload();
  await expect(learner.streak(6)).toBeVisible();
  await learner.play(await learner.startLesson(lessons[6].id));
  await expect(learner.text('finish.hero')).toBeVisible();
  await learner.proceed();

  const name = t('heroes.noah.name');
  await learner.celebrate('hero', { name });
  await learner.celebrate('streak', { days: 7 });
  await expect(learner.streak(7)).toBeVisible();
  await expect.poll(account.progress).toMatchObject({ streak: 7 });
  expect(await recordsOf(account, recordKeys.hero('noah'))).toHaveLength(1);
});

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`a celebration ${
    moves ? 'moves' : 'is still under reduced motion'
  }`, async ({ account, visitor, page }) => {
    await page.emulateMedia({ reducedMotion });
    for (const daysAgo of [6, 5, 4, 3, 2, 1]) {
      await account.seed(prayerEvents(), daysAgo);
    }
    await visitor.signIn(account);
    const redraws = await page.evaluateHandle(() => {
      const seen = { frames: 0 };
      new MutationObserver(changes => {
        const isRedrawn = changes.some(({ target }) =>
          target.closest('[aria-modal] svg'),
        );
        seen.frames += Number(isRedrawn);
      }).observe(document.body, { subtree: true, attributes: true });
      return seen;
    });
    await visitor.pray();
    await expect(visitor.button('common.continue')).toBeEnabled();

    // A still is drawn when it is loaded, and once more at its last frame.
    await expect
      .poll(() => redraws.evaluate(({ frames }) => frames > 2))
      .toBe(moves);
    await visitor.celebrate('streak', { days: 7 });
  });
}
