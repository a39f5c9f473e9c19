import { spawnSync } from 'node:child_process';
import { ROOT } from '../../scripts/paths.js';

const PROPERTY = 'no-restricted-properties';
const TEXT = 'i18next/no-literal-string';

const SAMPLES = [
  ['list.toSorted()', [PROPERTY]],
  ['Object.groupBy(list, t)', [PROPERTY]],
  ['new Intl.Segmenter()', [PROPERTY]],
  ['list.keys().map(t)', ['no-restricted-syntax']],
  ['crypto.randomUUID()', ['no-restricted-globals']],
  ['Object.keys(list).map(t)', []],
  ['<Type>Well done</Type>', [TEXT]],
  ["<Type>{'Well done'}</Type>", [TEXT]],
  ['<Type label="Well done" />', [TEXT]],
  ['<Type aria-label="Well done" />', [TEXT]],
  ['<Type role="alert">{t(\'lesson.check\')}</Type>', []],
];

// In a process of its own, since ESLint's plugins cannot load their rules in Jest.
const lint = lines => {
  const { stdout } = spawnSync(
    process.execPath,
    [
      'node_modules/eslint/bin/eslint.js',
      '--format=json',
      '--stdin',
      '--stdin-filename=src/screens/Sample.jsx',
    ],
    { cwd: ROOT, input: lines.join('\n'), encoding: 'utf8' },
  );
  return JSON.parse(stdout)[0].messages;
};

test('lint rejects what Hermes lacks, and text written into JSX', () => {
  const messages = lint([
    'export const sample = (Type, list, t) => [',
    ...SAMPLES.map(([code]) => `  ${code},`),
    '];\n',
  ]);
  const found = SAMPLES.map(([code], index) => [
    code,
    messages
      .filter(({ line, severity }) => line === index + 2 && severity === 2)
      .map(({ ruleId }) => ruleId)
      .filter(rule => rule !== 'no-undef'),
  ]);
  expect(found).toEqual(SAMPLES);
}, 120_000);
