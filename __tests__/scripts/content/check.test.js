import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { remove } from '../../../scripts/bibles/files.js';
import { languageFaults } from '../../../scripts/content/checks/index.js';
import { usedKeyFaults } from '../../../scripts/content/checks/usedKeys.js';
import { readLanguage } from '../../../scripts/content/sources.js';

const languageOf = (code, { ui = {}, ...rest }) => ({
  wordLists: readLanguage(code).wordLists,
  areas: { ui },
  lessons: {},
  ...rest,
});

const faultsOf = (code, english, own) =>
  languageFaults(code, languageOf(code, own), languageOf('en', english)).map(
    ({ kind, key }) => `${kind} ${key}`,
  );

const uiFaults = (code, english, own) =>
  faultsOf(code, { ui: english }, { ui: own });

describe('keys', () => {
  const days = { days_one: '{{count}} day', days_other: '{{count}} days' };

  test('must be those of English', () => {
    expect(uiFaults('de', { go: 'Go' }, { los: 'Los' })).toEqual([
      'missing ui.go',
      'extra ui.los',
    ]);
  });

  test.each([
    ['ja', { days_other: '{{count}}日' }, []],
    [
      'ja',
      { days_one: '{{count}}日', days_other: '{{count}}日' },
      ['extra ui.days_one'],
    ],
    ['de', { days_other: '{{count}} Tage' }, ['missing ui.days_one']],
    ['tl', { days_other: '{{count}} araw' }, ['missing ui.days_one']],
    ['fr', { days_one: '{{count}} jour', days_other: '{{count}} jours' }, []],
    [
      'fr',
      {
        days_one: '{{count}} jour',
        days_many: '{{count}} de jours',
        days_other: '{{count}} jours',
      },
      [],
    ],
  ])('follow the plural rules of %s: %j', (code, own, faults) => {
    expect(uiFaults(code, days, own)).toEqual(faults);
  });

  test('may end like a plural without being one', () => {
    expect(uiFaults('de', { too_many: 'Slow down' }, {})).toEqual([
      'missing ui.too_many',
    ]);
  });
});

describe('placeholders', () => {
  test.each([
    'Hallo {{Name}}',
    'Hallo',
    'Hallo {{name, number}}',
    'Hallo {{name}} {{x}}',
  ])('must not change: %s', hi => {
    expect(uiFaults('de', { hi: 'Hi {{name}}' }, { hi })).toEqual([
      'placeholder ui.hi',
    ]);
  });

  test('a count may be spelt out only where "one" means 1', () => {
    const english = { n_one: 'One day', n_other: '{{count}} days' };
    expect(
      uiFaults('de', english, { n_one: 'Ein Tag', n_other: '{{count}} Tage' }),
    ).toEqual([]);
    expect(
      uiFaults('tl', english, {
        n_one: 'Isang araw',
        n_other: '{{count}} araw',
      }),
    ).toEqual(['placeholder ui.n_one']);
  });
});

describe('English in a translation', () => {
  const goal = 'Choose your daily goal';

  test.each([
    ['de', goal, goal],
    ['de', goal, 'Choose your daily Ziel'],
    ['zh', goal, '选择 your daily goal'],
    ['es', 'Continue', 'continue!'],
  ])('is found in %s: %s, %s', (code, english, own) => {
    expect(uiFaults(code, { a: english }, { a: own })).toEqual([
      'english ui.a',
    ]);
  });

  test.each([
    ['tl', 'Email and password', 'Email at password'],
    ['de', '{{done}} / {{total}}', '{{done}} / {{total}}'],
  ])('is not seen in %s: %s, %s', (code, english, own) => {
    expect(uiFaults(code, { a: english }, { a: own })).toEqual([]);
  });

  test('passes when listed, and the list holds nothing else', () => {
    const english = { ui: { xp: '{{n}} XP', go: 'Go' } };
    const ui = { xp: '{{n}} XP', go: 'Los' };
    expect(
      faultsOf('de', english, { ui, sameAsEnglish: ['ui.xp', 'ui.go'] }),
    ).toEqual(['extra ui.go']);
  });
});

test.each([
  ['de', 'Noah', 'Noahs Arche', []],
  ['ko', '노아', '노아의 방주', []],
  ['es', 'Noé', 'El arca de Noah', ['glossary lessons.ark']],
])(
  'a name takes its glossary form in %s: %s, %s',
  (code, name, title, faults) => {
    const lesson = (Noah, text) => ({
      glossary: { Noah },
      lessons: { GEN: { ark: { title: text } } },
    });
    expect(
      faultsOf(code, lesson('Noah', 'Noah’s boat'), lesson(name, title)),
    ).toEqual(faults);
  },
);

test('a key that the code uses must be in English', () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'src-'));
  fs.writeFileSync(
    path.join(folder, 'Screen.jsx'),
    `const a = <Text>{t('ui.go')}{t('ui.days', { count })}{t(key)}</Text>;
     const b = i18n.t(done ? 'ui.go' : 'ui.stop');`,
  );
  const english = languageOf('en', {
    ui: { go: 'Go', days_one: 'day', days_other: 'days' },
  });
  const faults = usedKeyFaults(folder, english);
  remove(folder);
  expect(faults).toEqual([
    {
      kind: 'missing',
      key: 'ui.stop',
      cause: expect.stringContaining('Screen.jsx:2'),
    },
  ]);
});
