import { lookUp } from '../../../scripts/bibles/lookUp.js';
import { scratch } from './scratch.js';

const { options } = scratch();
const run = typed => lookUp(typed.split(' '), options);

test('builds the edition and prints its verse, in any letter case', async () => {
  expect(await run('kjv jhn.11.35')).toBe('Jesus wept.');
});

test('says that an edition omits a verse', async () => {
  expect(await run('WEB ACT.8.37')).toBe('(WEB does not have ACT.8.37)');
});

test('all gives a line an edition, with its own numbers', async () => {
  const lines = (await run('all ROM.16.25')).split('\n');
  expect(lines).toHaveLength(11);
  expect(lines[1]).toMatch(/^WEB 14:24 Now to him/);
  expect(lines).toContain('LSG (not installed)');
});

test.each([
  ['KJV', 'Usage'],
  ['XYZ GEN.1.1', 'XYZ is not an edition'],
  ['KJV Genesis', 'is not a reference'],
  ['KJV GNE.1.1', 'GNE is not a book'],
  ['KJV JON.5.1', 'JON has chapters 1 to 4'],
  ['KJV JON.1.18', 'JON 1 has verses 1 to 17'],
  ['LSG GEN.1.1', '(LSG) is not installed'],
  ['ESV GEN.1.1', 'bible:import'],
])('%s is refused', async (typed, reason) => {
  await expect(run(typed)).rejects.toThrow(reason);
});
