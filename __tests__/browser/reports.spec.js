import { COMMANDS } from '../../server/admin/commands.js';
import { createAccount } from './support/history.js';
import { expect, test } from './support/test.js';

const LESSON = 'gen-creation';

/** Gives a function that reads a moderator's list of reports. */
const openModeration = async site => {
  const moderator = await createAccount(site.url);
  await COMMANDS.get('moderator').run(site.db, moderator.user, {});
  return async () => (await moderator.send('GET /api/reports')).body.reports;
};

const report = async (learner, reason, text) => {
  await learner.button('report.title').click();
  await learner.option(learner.t(`report.reasons.${reason}`)).click();
  await learner.field('report.details').fill(text);
  await learner.button('report.send').click();
  await expect(learner.sheet('report.title')).toBeHidden();
  await expect(learner.alert('report.thanks')).toBeVisible();
};

test('10. a report from any type of step is open in the moderator’s list', async ({
  learner,
  site,
}) => {
  const listed = await openModeration(site);
  const steps = (await learner.startLesson(LESSON)).slice(0, 5);
  expect(new Set(steps.map(({ type }) => type)).size).toBe(4);
  for (const step of steps) {
    await report(learner, 'typo', `In the ${step.type} step`);
    await learner.play([step]);
  }

  await expect.poll(listed).toMatchObject(
    steps.reverse().map(({ type, stepIndex }) => ({
      state: 'open',
      lessonId: LESSON,
      stepIndex,
      reason: 'typo',
      text: `In the ${type} step`,
    })),
  );
});

test('10. a report made offline is queued, and arrives once', async ({
  learner,
  network,
  site,
}) => {
  const listed = await openModeration(site);
  await learner.startLesson(LESSON);
  await network.cut();
  await report(learner, 'translation', '神 is missing');
  expect(await listed()).toEqual([]);

  await network.restore();
  await expect
    .poll(listed)
    .toMatchObject([{ state: 'open', text: '神 is missing' }]);
});

test('a report needs a reason and at most 500 characters, and its draft is kept', async ({
  learner,
}) => {
  const text = 'x'.repeat(501);
  await learner.startLesson(LESSON);
  await learner.button('report.title').click();
  await learner.field('report.details').fill(text);
  await learner.button('report.send').click();
  await expect(learner.alert('refusals.reason_missing')).toBeVisible();
  await expect(learner.alert('refusals.report_too_long')).toBeVisible();

  await learner.button('common.close').click();
  await learner.button('report.title').click();
  await expect(learner.field('report.details')).toHaveValue(text);
});
