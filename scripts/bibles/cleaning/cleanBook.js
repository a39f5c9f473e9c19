import { dropSubscription, lowerOpenings } from './reinaValera.js';
import { replacing } from './text.js';
import {
  carryOver,
  joinNoted,
  joinSkippedNumbers,
  splitTitles,
} from './verses.js';

// Left where the sources' markup for notes and italics was taken out.
const STRAY_SPACES = [/ +(?=[,.;:!?)])|(?<=\() +/g, ''];
const LOST_SPACE = [/(?<=[a-z]\.)(?=[A-Z])/g, ' '];

const carryOpeningBrackets = carryOver(/[（〔「『]+$/, { gap: '' });

// Verses whose "And he said:" the Riveduta's source puts in the verse before.
const RIVEDUTA_LATE_BREAKS = new Set(
  `GEN.1.3 GEN.27.24 EXO.1.16 NUM.16.28 DEU.7.17 JDG.21.17 1SA.15.26 1SA.28.2
  2SA.22.2 1KI.4.2 2KI.3.12 JOB.2.3 JER.1.12 JER.1.14 MAT.8.8 MAT.22.20 MRK.1.17
  LUK.12.15 LUK.12.18 LUK.22.36 JHN.6.34 JHN.13.26`.split(/\s+/),
);

const STEPS = {
  KJV: [replacing([/[#[\]]/g, ''], ['--', '—'])],
  WEB: [
    replacing(
      [/(?<=[“‘’”])\u00a0(?=[“‘’”])/g, ''],
      [/\u00a0/g, ' '],
      [/ (?=\.$)|(?<=—) /gm, ''],
      LOST_SPACE,
    ),
  ],
  LUT: [
    replacing(STRAY_SPACES, ['(64-1b)', ''], [/\bHER\b/, 'HERR']),
    splitTitles(/^\((.+?)\) /, row => row.verse === 1 || row.chapter === 119),
  ],
  RVR: [
    replacing([/ (l[aeo]s?) (?=[,.;:])/g, '$1'], STRAY_SPACES),
    lowerOpenings,
    dropSubscription,
  ],
  LSG: [
    replacing(STRAY_SPACES, ['Vat’en', 'Va-t’en']),
    splitTitles(
      /^((?:Au chef|Cantique|De David|De Salomon|Des fils|Hymne|Louange|Prière|Psaume).*)\n/,
      row => row.verse === 1,
    ),
  ],
  RIV: [
    replacing(STRAY_SPACES, [/\bII\b/, 'Il'], ["Comene'", "Come ne'"]),
    carryOver(/[A-Z][^.!?]*:$/, {
      gap: ' ',
      into: ({ chapter, verse }, bookId) =>
        RIVEDUTA_LATE_BREAKS.has(`${bookId}.${chapter}.${verse}`),
    }),
  ],
  TB: [replacing(STRAY_SPACES, [/(?<=\p{L}-) /gu, ''])],
  JC: [
    replacing(
      [/\([上下].*?\)/g, ''],
      [/[ \u3000]/g, ''],
      [/-+/g, '――'],
      [/[[〔]((?:ヒガヨン、)?セラ)/, '〔$1〕'],
      ['途n', '騾'],
    ),
    carryOpeningBrackets,
    joinSkippedNumbers,
  ],
  KRV: [
    replacing([/^\(없음\)$/, '']),
    joinNoted(/^\(\d+절에 포함되어 있음\)$/),
  ],
  CUV: [
    // U+E317 is a private-use stand-in for a character that old fonts lacked.
    replacing([/[ \u3000]/g, ''], [/\ue317/g, '讟'], ['......', '……']),
    carryOpeningBrackets,
  ],
  ADB: [replacing(LOST_SPACE)],
};

// An import loses only the gap that a note leaves before a comma or full stop (not
// those of ". . ."), and no-break spaces that would fuse words into one tile.
const IMPORT_STEPS = [
  replacing(
    [/(?<!\.) (?=[,.](?!\s?\.))/g, ''],
    [/(?<!«)\u00a0(?=\p{L})/gu, ' '],
  ),
];

/** A book's rows without the defects of that edition's source. */
export const cleanBook = (editionId, bookId, rows) =>
  [replacing(), ...(STEPS[editionId] ?? IMPORT_STEPS)].reduce(
    (cleaned, step) => step(cleaned, bookId),
    rows,
  );
