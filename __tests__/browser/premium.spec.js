import { DAY } from '../../rules/dates.js';
import { missEvents } from './support/history.js';
import { expect, test } from './support/test.js';

const answerSum = async (learner, error = 0) => {
  const field = learner.sheet('premium.check.title').getByRole('textbox');
  const [a, b] = (await field.getAttribute('aria-label')).match(/\d+/g);
  await field.fill(String(a * b + error));
  await field.press('Enter');
};

test('Premium, bought past the grown-up check, frees a blocked lesson for good', async ({
  account,
  visitor,
  site,
}) => {
  await account.seed(missEvents(visitor.catalog.lessons[0], 5));
  await visitor.signIn(account);
  const [card, question] = await visitor.startLesson('gen-creation');
  await visitor.button('hearts.offer').click();
  await expect(visitor.text('premium.noCharge')).toBeVisible();
  await visitor.option(visitor.t('premium.plans.30')).click();
  await visitor.button('premium.buy').click();
  await answerSum(visitor, 1);
  await expect(visitor.alert('premium.check.missed')).toBeVisible();
  expect(site.requested).not.toContain('/api/billing/purchase');

  await answerSum(visitor);
  await expect(visitor.button('hearts.unlimited')).toContainText('∞');
  await visitor.play([card, question], false);
  await expect(visitor.button('hearts.unlimited')).toBeVisible();
  await expect(visitor.sheet('hearts.none')).toBeHidden();
  const { body } = await account.send('GET /api/billing/subscription');
  expect(body.subscription).toMatchObject({
    productId: 'premium.monthly',
    status: 'active',
  });
});

test('Restore finds nothing at first, and then what another phone bought', async ({
  learner,
  account,
}) => {
  await learner.openFromMe('premium.title');
  await learner.button('premium.restore').click();
  await expect(learner.alert('premium.nothingFound')).toBeVisible();

  await account.buyPremium();
  await learner.button('premium.restore').click();
  await expect(learner.alert('premium.welcome')).toBeVisible();
  await learner.tab('today').click();
  await expect(learner.button('hearts.unlimited')).toBeVisible();
});

test('Premium lasts through its seven days of grace, and then ends', async ({
  account,
  visitor,
  clock,
}) => {
  await account.buyPremium('premium.monthly');
  await visitor.signIn(account);
  await clock.advance(36 * DAY);
  await expect(visitor.button('hearts.unlimited')).toBeVisible();
  await visitor.tab('me').click();
  const date = 'March 12, 2027';
  await expect(visitor.text('premium.status.grace', { date })).toBeVisible();

  await clock.advance(2 * DAY);
  await expect(visitor.text('premium.status.expired', { date })).toBeVisible();
  await visitor.tab('today').click();
  await expect(visitor.hearts(5)).toBeVisible();
});

test.describe('outside local mode', () => {
  test.use({ localMode: false });

  test('a purchase is refused, with the reason', async ({
    learner,
    account,
    errors,
  }) => {
    errors.allow(/status of 403.*billing\/purchase/);
    await learner.openFromMe('premium.title');
    await learner.button('premium.buy').click();
    await answerSum(learner);
    await expect(learner.alert('refusals.purchases_unavailable')).toBeVisible();
    expect(await account.progress()).toMatchObject({ isPremium: false });
  });
});
