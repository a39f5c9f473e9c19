import { BOOKS } from '../../../rules/books.js';
import { chapterCount, chapterRows, span } from '../../../rules/scripture.js';
import { listEditions, openEdition } from '../../../scripts/bibles/index.js';
import { DECLARED } from './scratch.js';

// These read the project's own build, and skip an edition that is not in it.
const installed = listEditions()
  .filter(edition => edition.installed)
  .map(edition => edition.id);

const rowsOf = edition =>
  BOOKS.map(edition.book).flatMap(book =>
    span(1, chapterCount(book)).flatMap(chapter => chapterRows(book, chapter)),
  );

const kjv = openEdition('KJV');
const refs = rowsOf(kjv).map(row => row.ref);

const lengthsIn = edition =>
  refs.map(ref => edition.verse(ref)?.text.length ?? 0);

const sum = numbers => numbers.reduce((total, number) => total + number, 0);

const correlation = (xs, ys) => {
  const [a, b] = [xs, ys].map(list => {
    const mean = sum(list) / list.length;
    return list.map(number => number - mean);
  });
  const dot = (left, right) => sum(left.map((n, index) => n * right[index]));
  return dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b));
};

const OMITTED = { WEB: 4, KRV: 14, CUV: 13 };

const DEFECT =
  / {2}|^\s|\s$| \n|\n\s| [,;:.!?]|\( |[#\\<>|\u00a0\u3000\ue000-\uf8ff]|[(（〔]$|\d(?<!6)/;

// KJV reference, the edition's own numbers, and how the text begins.
const SAMPLES = {
  KJV: [['GEN.1.6', '1:6', 'And God said, Let there be a firmament']],
  WEB: [
    ['PSA.23.1', '23:1', 'Yahweh is my shepherd'],
    ['ROM.16.25', '14:24', 'Now to him'],
    ['MAT.23.13', '23:14', '“But woe to you'],
  ],
  LUT: [
    ['PSA.23.1', '23:1', 'Der HERR ist mein Hirte'],
    ['PSA.119.105', '119:105', 'Dein Wort'],
    ['JHN.10.10', '10:10-11', 'Ein Dieb'],
    ['JHN.10.11', '10:12', 'Ich bin der gute Hirte'],
  ],
  RVR: [
    ['GEN.1.1', '1:1', 'En el principio'],
    ['GEN.7.1', '7:1', 'Y Jehová dijo'],
    ['JON.1.17', '2:1', 'Mas Jehová había prevenido un gran pez'],
    ['JOB.40.1', '39:34', 'A más de eso'],
    ['1CH.1.32', '1:31-32', 'Y Cethura'],
  ],
  LSG: [
    ['JON.1.17', '2:1', 'L’Éternel fit venir un grand poisson'],
    ['PSA.51.10', '51:12', 'O Dieu!'],
    ['PSA.13.1', '13:2', 'Jusques à quand'],
    ['PSA.23.1', '23:1', 'L’Éternel est mon berger'],
    ['PHP.1.17', '1:16', 'Ceux-ci agissent par amour'],
  ],
  RIV: [
    ['GEN.1.3', '1:3', 'E Dio disse: ‘Sia la luce!’'],
    ['GEN.26.35', '26:34', 'Or Esaù'],
    ['JON.1.17', '2:1', "E l'Eterno fece venire un gran pesce"],
    ['JOB.2.9', '2:8-9', 'E sua moglie'],
  ],
  TB: [['JOB.42.17', '42:16', 'Depois disso']],
  JC: [
    ['PSA.132.3', '132:3-5', '「わたしは主のために'],
    ['MAT.18.11', '18:11', '〔人の子は'],
    ['EXO.22.3', '22:3', 'しかし'],
  ],
  KRV: [
    ['PSA.92.3', '92:1-3', '지존자여'],
    ['2CO.13.13', '13:12', '모든 성도가'],
  ],
  CUV: [
    ['GEN.1.1', '1:1', '起初，神创造天地。'],
    ['GEN.24.30', '24:29-30', '利百加'],
    ['JHN.7.53', '8:1', '于是各人都回家去了'],
  ],
  ADB: [['MAT.1.1', '1:1', 'Ang aklat ng lahi']],
};

for (const { id } of DECLARED.filter(edition => edition.format)) {
  (installed.includes(id) ? describe : describe.skip)(id, () => {
    const edition = openEdition(id);

    test.each(SAMPLES[id])('%s is its %s', (ref, numbers, opening) => {
      const { chapter, verse, lastVerse, text } = edition.verse(ref);
      const verses = [verse, lastVerse].filter(Boolean).join('-');
      expect(`${chapter}:${verses}`).toBe(numbers);
      expect(text.slice(0, opening.length)).toBe(opening);
    });

    test('has every KJV verse but those it is known to omit', () => {
      expect(refs).toHaveLength(31102);
      expect(refs.filter(ref => !edition.verse(ref))).toHaveLength(
        OMITTED[id] ?? 0,
      );
    });

    test('has no stray space, markup or note', () => {
      const rows = rowsOf(edition).filter(row => DEFECT.test(row.text));
      expect(rows).toEqual([]);
    });

    test('no run of verses fits the KJV’s lengths better when shifted', () => {
      const run = 24;
      const [own, english] = [edition, kjv].map(lengthsIn);
      const fit = (start, shift) =>
        correlation(
          english.slice(start, start + run),
          own.slice(start + shift, start + shift + run),
        );
      const shifted = span(2, refs.length - run - 2)
        .filter(start => start % (run / 2) === 0)
        .filter(start =>
          [-2, -1, 1, 2].some(
            shift => fit(start, shift) > Math.max(0.8, fit(start, 0) + 0.1),
          ),
        );
      expect(shifted.map(start => refs[start])).toEqual([]);
    });
  });
}

test('the KJV keeps its supplied words, without brackets', () => {
  expect(kjv.verse('PSA.23.1').text).toBe(
    'The LORD is my shepherd; I shall not want.',
  );
});

test('the WEB keeps poetry lines, and a row for a verse it omits', () => {
  const web = openEdition('WEB');
  expect(web.verse('PSA.119.105').text.split('\n')).toHaveLength(2);
  expect(chapterRows(web.book('LUK'), 17)[35]).toEqual({
    verse: 36,
    text: null,
    ref: 'LUK.17.36',
  });
});
