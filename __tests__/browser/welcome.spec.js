import { signIn } from '../server/client.js';
import { createAccount } from './support/history.js';
import { NEWCOMER } from './support/learner.js';
import { expect, test } from './support/test.js';

const storedUser = async site =>
  (await signIn(site.url, NEWCOMER.email)).body.user;

/** Types as an input method does: a draft that stays open, and then its result. */
const openInputMethod = async page => {
  const session = await page.context().newCDPSession(page);
  return {
    draft: text =>
      session.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      }),
    pressEnter: () =>
      session.send('Input.dispatchKeyEvent', {
        type: 'rawKeyDown',
        key: 'Enter',
        code: 'Enter',
        windowsVirtualKeyCode: 229,
      }),
    commit: text => session.send('Input.insertText', { text }),
  };
};

test('a wrong password is explained, and " Ana@Example.com " then signs in', async ({
  visitor,
  site,
  errors,
}) => {
  errors.allow(/status of 401.*auth\/sign-in/);
  await createAccount(site.url, NEWCOMER);
  await visitor.button('welcome.haveAccount').click();
  await visitor.fillCredentials({ ...NEWCOMER, password: 'not my password' });
  await visitor.button('welcome.signIn').click();
  await expect(visitor.alert('refusals.wrong_credentials')).toBeVisible();
  await expect(visitor.field('welcome.email')).toHaveValue(NEWCOMER.email);

  await visitor.fillCredentials({ email: ' Ana@Example.com ' });
  await visitor.field('welcome.password').press('Enter');
  await visitor.openFromMe('settings.title');
  await expect(visitor.row(visitor.t('settings.signOut'))).toContainText(
    'ana@example.com',
  );
});

test('a taken email is explained, and nothing typed is lost', async ({
  visitor,
  site,
  errors,
}) => {
  errors.allow(/status of 409.*auth\/sign-up/);
  await createAccount(site.url, { email: 'taken@example.com' });
  await visitor.button('welcome.start').click();
  await visitor.introduce('李明');
  await visitor.fillCredentials({ email: 'Taken@example.com' });
  await visitor.button('welcome.create').click();
  await expect(visitor.alert('refusals.email_taken')).toBeVisible();

  await visitor.field('welcome.email').fill(NEWCOMER.email);
  await visitor.button('welcome.create').click();
  await visitor.tab('me').click();
  await expect(visitor.shown('李明')).toBeVisible();
  expect(await storedUser(site)).toMatchObject({
    displayName: '李明',
    tradition: 'exploring',
  });
});

test('each field says what is wrong with it, and nothing is sent', async ({
  visitor,
  site,
}) => {
  await visitor.button('welcome.start').click();
  await visitor.field('welcome.name').fill('가'.repeat(31));
  await visitor.button('common.continue').click();
  await expect(visitor.alert('refusals.name_length')).toBeVisible();
  await expect(visitor.alert('refusals.tradition_invalid')).toBeVisible();

  await visitor.introduce('O’Brien');
  await visitor.fillCredentials({ email: 'ana@', password: 'short' });
  await visitor.button('welcome.create').click();
  await expect(visitor.alert('refusals.email_invalid')).toBeVisible();
  await expect(visitor.alert('refusals.password_length')).toBeVisible();
  expect(site.requested).not.toContain('/api/auth/sign-up');
});

test('the 30th character of a name can be composed', async ({
  visitor,
  page,
  site,
}) => {
  const first29 = '明'.repeat(29);
  const name = visitor.field('welcome.name');
  const inputMethod = await openInputMethod(page);
  await visitor.button('welcome.start').click();
  await name.fill(first29);
  await inputMethod.draft('shen');
  await expect(name).toHaveValue(`${first29}shen`);
  await inputMethod.commit('神');

  await visitor.introduce(await name.inputValue());
  await visitor.fillCredentials(NEWCOMER);
  await visitor.button('welcome.create').click();
  await expect(visitor.heading('tabs.today')).toBeVisible();
  expect((await storedUser(site)).displayName).toBe(`${first29}神`);
});

test('the Enter that confirms a composition sends nothing', async ({
  visitor,
  page,
  site,
}) => {
  const password = 'a long word 神';
  await createAccount(site.url, { ...NEWCOMER, password });
  const inputMethod = await openInputMethod(page);
  await visitor.button('welcome.haveAccount').click();
  await visitor.button('welcome.showSecret').click();
  await visitor.fillCredentials({ ...NEWCOMER, password: 'a long word ' });
  await inputMethod.draft('かみ');
  await inputMethod.pressEnter();
  await inputMethod.commit('神');
  await expect(visitor.field('welcome.password')).toHaveValue(password);

  await page.keyboard.press('Enter');
  await expect(visitor.heading('tabs.today')).toBeVisible();
  expect(site.requested.filter(url => url.endsWith('/sign-in'))).toHaveLength(
    1,
  );
});

test('signing up with no connection says so, and works once there is one', async ({
  visitor,
  network,
}) => {
  await visitor.button('welcome.start').click();
  await visitor.introduce('José');
  await visitor.fillCredentials(NEWCOMER);
  await network.cut();
  await visitor.button('welcome.create').click();
  await expect(visitor.alert('errors.offline')).toBeVisible();

  await network.restore();
  await visitor.button('welcome.create').click();
  await expect(visitor.heading('tabs.today')).toBeVisible();
});
