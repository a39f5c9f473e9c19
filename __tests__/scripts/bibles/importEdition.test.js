import { strToU8, zipSync } from 'fflate';
import { remove, writeFile } from '../../../scripts/bibles/files.js';
import { importEdition } from '../../../scripts/bibles/importEdition.js';
import {
  buildBibles,
  listEditions,
  openEdition,
} from '../../../scripts/bibles/index.js';
import { scratch } from './scratch.js';

const bookOf = (code, text) => `\\id ${code}\n\\c 1\n\\p\n\\v 1 ${text}\n`;

const setUp = () => {
  const { at, options } = scratch();
  const build = id => buildBibles({ ...options, only: [id] });
  const add = async (id, source, details) => {
    const report = importEdition({ id, source, ...details }, options);
    await build(id.toUpperCase());
    return report;
  };
  const listed = id => listEditions(options).find(edition => edition.id === id);
  const text = (id, ref) => openEdition(id, options).verse(ref)?.text;
  writeFile(at('usfm', 'ot', '01GEN.SFM'), bookOf('GEN', 'First'));
  writeFile(at('usfm', 'front.usfm'), '\\id FRT\n\\p Preface');
  writeFile(at('usfm', 'readme.txt'), 'About');
  return { at, build, add, listed, text };
};

test('a folder installs a licensed edition, which outlives the build', async () => {
  const { at, build, add, listed, text } = setUp();
  const report = await add('esv', at('usfm'));
  expect(report[0]).toContain('1 of 66 books');
  expect(report[1]).toContain('FRT');
  expect(listed('ESV')).toMatchObject({
    name: 'English Standard Version',
    installed: true,
    books: ['GEN'],
  });
  expect(text('ESV', 'GEN.1.2')).toBeUndefined();

  remove(at('out'));
  await build('ESV');
  expect(text('ESV', 'GEN.1.1')).toBe('First');

  remove(at('imports'));
  await build('ESV');
  expect(listed('ESV').installed).toBe(false);
});

test('a zip replaces an earlier import, and keeps its details', async () => {
  const { at, add, listed, text } = setUp();
  const details = { name: 'Nova', language: 'pt-BR', rights: 'Ours' };
  await add('NVA', at('usfm'), details);
  const files = {
    'a/EXO.usfm': strToU8(bookOf('EXO', 'Second')),
    '__MACOSX/a/._EXO.usfm': new Uint8Array(4),
  };
  writeFile(at('new.zip'), zipSync(files));
  await add('NVA', at('new.zip'));
  expect(text('NVA', 'EXO.1.1')).toBe('Second');
  expect(listed('NVA')).toMatchObject({
    ...details,
    language: 'pt',
    books: ['EXO'],
  });
});

test('a broken file leaves the installed edition as it was', async () => {
  const { at, build, add, text } = setUp();
  await add('NIV', at('usfm'));
  writeFile(at('usfm', 'ot', '01GEN.SFM'), bookOf('GEN', 'Changed'));
  writeFile(at('usfm', 'RUT.usfm'), bookOf('RUT', 'A\n\\v B'));
  await expect(add('NIV', at('usfm'))).rejects.toThrow('RUT.usfm, line 5');
  remove(at('out'));
  await build('NIV');
  expect(text('NIV', 'GEN.1.1')).toBe('First');
});

test.each([
  ['kjv', 'usfm', {}, 'KJV is built in'],
  ['../X', 'usfm', {}, 'cannot name an edition'],
  ['ESV', 'usfm', { language: 'xx' }, '--language is one of'],
  ['ESV', 'nowhere', {}, 'does not exist'],
  ['ESV', 'usfm/front.usfm', {}, 'holds no verse'],
  ['ESV', 'bad.zip', {}, 'cannot be read as a zip'],
])('%s from %s with %j is refused', async (id, source, details, reason) => {
  const { at, add } = setUp();
  writeFile(at('bad.zip'), 'This is a text file and not an archive.');
  await expect(add(id, at(source), details)).rejects.toThrow(reason);
});
