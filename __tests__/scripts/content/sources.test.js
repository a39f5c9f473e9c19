import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { readJson, remove } from '../../../scripts/bibles/files.js';
import { openEdition } from '../../../scripts/bibles/index.js';
import {
  removeStale,
  versionOf,
  writeFiles,
} from '../../../scripts/content/output.js';
import { passageFiles } from '../../../scripts/content/passageFiles.js';
import { readSources } from '../../../scripts/content/sources.js';
import { textFiles } from '../../../scripts/content/textFiles.js';
import { validateSources } from '../../../scripts/content/validate.js';
import { CONTENT } from '../../../scripts/paths.js';
import { filesAt } from '../../../scripts/whenStale.js';

const kjv = openEdition('KJV');
let root;

beforeEach(() => {
  root = fs.mkdtempSync(path.join(os.tmpdir(), 'content-'));
});

afterEach(() => remove(root));

const copy = (...names) =>
  names.forEach(name =>
    fs.cpSync(path.join(CONTENT, name), path.join(root, name), {
      recursive: true,
    }),
  );

const edit = (name, change) => {
  const value = readJson(path.join(root, name));
  change(value);
  writeFiles(root, { [name]: value });
};

const build = () => {
  const sources = readSources(root);
  validateSources(sources, kjv.verse);
  return textFiles(sources);
};

describe('with English only', () => {
  beforeEach(() =>
    copy(
      'en',
      'lessons',
      'scenes',
      'heroes.json',
      'badges.json',
      'portraits.json',
      'prayers.json',
    ),
  );

  test.each([
    [
      'lessons/GEN.json',
      'Invalid option',
      ([first]) => (first.steps[1].type = 'quiz'),
    ],
    [
      'lessons/GEN.json',
      'the KJV has no GEN.1.99',
      ([first]) => (first.passage.to = 'GEN.1.99'),
    ],
    [
      'lessons/GEN.json',
      'before a card shows it',
      ([first]) => first.steps.reverse(),
    ],
    [
      'lessons/GEN.json',
      'is outside the passage',
      ([first]) => (first.passage.from = 'GEN.1.2'),
    ],
    ['lessons/GEN.json', 'id of an earlier lesson', all => all.push(all[0])],
    [
      'heroes.json',
      'there is no lesson gen-zoo',
      ([noah]) => noah.lessons.push('gen-zoo'),
    ],
    ['prayers.json', 'the KJV has no PSA.151.1', all => (all[0] = 'PSA.151.1')],
    [
      'scenes/GEN.json',
      'gen-ark-2 is missing',
      all => {
        delete all['gen-ark-2'];
        delete all.default;
      },
    ],
    [
      'scenes/GEN.json',
      'gen-ark-4 is unknown',
      all => (all['gen-ark-4'] = all['gen-ark-1']),
    ],
    ['portraits.json', 'noah is missing', all => delete all.noah],
    ['en/lessons/GEN.json', 'gen-ark is missing', all => delete all['gen-ark']],
    [
      'en/lessons/GEN.json',
      '2 cards for 3 verse steps',
      all => all['gen-ark'].cards.pop(),
    ],
    [
      'en/lessons/GEN.json',
      '2 questions for 3 choice steps',
      all => all['gen-ark'].questions.pop(),
    ],
    [
      'en/lessons/GEN.json',
      'has the same option twice',
      ({
        'gen-ark': {
          questions: [first],
        },
      }) => (first.wrong[0] = first.right),
    ],
    [
      'en/lessons/GEN.json',
      'gen-ark: story line 1 needs a clause',
      all => (all['gen-ark'].cards[0].story = 'Noah obeyed.'),
    ],
  ])('a fault in %s is named: %s', (file, cause, change) => {
    edit(file, change);
    expect(build).toThrow(new RegExp(`^content/${file}: .*${cause}`));
  });

  test('a file that is not JSON is named', () => {
    fs.writeFileSync(path.join(root, 'heroes.json'), '[{');
    expect(build).toThrow(/^content\/heroes.json: .*JSON/);
  });

  test('the same sources build the same files', () => {
    expect(build()).toEqual(build());
  });

  test('a translation gains `_many`, and English where it has gaps', () => {
    copy('fr/wordLists.json');
    writeFiles(root, {
      'en/interface/sample.json': {
        days_one: 'a day',
        days_other: 'days',
        go: 'Go',
      },
      'fr/interface/sample.json': { days_one: 'jour', days_other: 'jours' },
    });
    const files = build();
    expect(files['text/fr/strings.json'].sample).toEqual({
      days_one: 'jour',
      days_many: 'jours',
      days_other: 'jours',
      go: 'Go',
    });
    expect(files['text/fr/lessons/GEN.json']).toEqual(
      files['text/en/lessons/GEN.json'],
    );
    expect(files).not.toHaveProperty(['text/de/strings.json']);
  });

  test('a verse that an edition omits is left out, with its exercises', () => {
    const sources = readSources(root);
    const bible = {
      ...kjv,
      verse: ref => (ref === 'GEN.1.1' ? null : kjv.verse(ref)),
    };
    const edition = { language: 'en', books: ['GEN'] };
    const { verses, exercises } = passageFiles(sources, edition, bible)[
      'GEN.json'
    ];
    const [{ id, steps }] = sources.lessons;
    const refs = Object.keys(exercises[id]).map(index => steps[index].ref);
    expect(Object.keys(verses)).not.toContain('GEN.1.1');
    expect(new Set(refs)).toEqual(new Set(['GEN.1.3', 'GEN.1.21']));
  });
});

describe('the built folder', () => {
  beforeEach(() =>
    writeFiles(root, {
      'bibles/KJV/GEN.json': 1,
      'text/en/a.json': 2,
      'text/en/b.json': 3,
      'text/xx/a.json': 4,
    }),
  );

  test('loses what is stale', () => {
    removeStale(root, ['bibles', 'text/en/a.json']);
    expect(filesAt(root).map(file => path.relative(root, file))).toEqual([
      'bibles/KJV/GEN.json',
      'text/en/a.json',
    ]);
  });

  test('has a version that follows every file but the catalog itself', () => {
    const version = versionOf(root, {});
    writeFiles(root, { 'catalog.json': { version } });
    expect(versionOf(root, {})).toBe(version);
    expect(versionOf(root, { prayers: [] })).not.toBe(version);
    writeFiles(root, { 'bibles/KJV/GEN.json': 5 });
    expect(versionOf(root, {})).not.toBe(version);
  });
});
