import { reportInput, signInInput, signUpInput } from '../../rules/inputs.js';

const FORM = {
  email: 'ana@example.com',
  password: 'a lamp to my feet',
  displayName: 'Ana',
  language: 'en',
  tradition: 'other',
  dailyGoal: 50,
};

const refusalOf = (schema, input) =>
  schema.safeParse(input).error?.issues[0].message;

test.each([' Ana@Example.com ', 'ａｎａ＠ｅｘａｍｐｌｅ。ｃｏｍ'])(
  '%j signs in as ana@example.com',
  email => {
    expect(signInInput.parse({ ...FORM, email }).email).toBe(FORM.email);
  },
);

test.each(['李明', "O'Brien", 'José', '한'.repeat(30), '𠮷'.repeat(30)])(
  '%s is a name',
  displayName => {
    expect(signUpInput.parse({ ...FORM, displayName })).toMatchObject({
      displayName,
    });
  },
);

test.each([
  [{ displayName: ' A ' }, 'name_length'],
  [{ displayName: '\u200b\u200b\u200b' }, 'name_length'],
  [{ displayName: 'a'.repeat(31) }, 'name_length'],
  [{ email: 'ana@' }, 'email_invalid'],
  [{ password: 'seven77' }, 'password_length'],
  [{ language: 'la' }, 'language_invalid'],
  [{ tradition: null }, 'tradition_invalid'],
  [{ dailyGoal: 75 }, 'goal_invalid'],
])('signing up with %j gives %s', (changes, code) => {
  expect(refusalOf(signUpInput, { ...FORM, ...changes })).toBe(code);
});

test('a report takes a reason, and up to 500 characters', () => {
  const report = length => ({ reason: 'typo', text: '🙏'.repeat(length) });
  expect(refusalOf(reportInput, report(500))).toBeUndefined();
  expect(refusalOf(reportInput, report(501))).toBe('report_too_long');
  expect(refusalOf(reportInput, { text: '' })).toBe('reason_missing');
});
