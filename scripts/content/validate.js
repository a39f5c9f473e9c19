import { BOOKS, parseRef } from '../../rules/books.js';
import { BOOK_SCENE } from '../../rules/catalog.js';
import { ContentError } from './contentError.js';
import { cardRefs, sceneIds, stepsOfType, textOf } from './lessons.js';

// Each rule yields `[file, cause]` for what files say against one another.

const repeated = items => items.filter((item, n) => items.indexOf(item) !== n);

const placeOf = ref => {
  const { book, chapter, verse } = parseRef(ref);
  return (BOOKS.indexOf(book) * 1000 + chapter) * 1000 + verse;
};

const isWithin = (ref, { from, to }) =>
  placeOf(from) <= placeOf(ref) && placeOf(ref) <= placeOf(to);

const unknownRefs = (refs, isVerse) =>
  refs.filter(ref => !isVerse(ref)).map(ref => `the KJV has no ${ref}`);

const passageFaults = ({ from, to }, isVerse) => [
  ...unknownRefs([from, to], isVerse),
  ...(placeOf(from) > placeOf(to) ? [`${from} comes after ${to}`] : []),
];

function* lessonFaults(lesson, isVerse) {
  const cards = cardRefs(lesson);
  yield* passageFaults(lesson.passage, isVerse);
  yield* unknownRefs(cards, isVerse);
  yield* repeated(cards).map(ref => `${ref} has two cards`);
  yield* cards
    .filter(ref => !isWithin(ref, lesson.passage))
    .map(ref => `${ref} is outside the passage`);
  yield* cards
    .filter(ref => parseRef(ref).book !== lesson.book)
    .map(ref => `${ref} is not in ${lesson.book}`);
  for (const [index, { ref }] of lesson.steps.entries()) {
    const shown = cardRefs({ steps: lesson.steps.slice(0, index + 1) });
    if (!shown.includes(ref)) {
      yield `step ${index} asks about ${ref} before a card shows it`;
    }
  }
}

function* lessonRules({ lessons }, isVerse) {
  for (const lesson of lessons) {
    const file = `lessons/${lesson.book}.json`;
    if (lessons.find(({ id }) => id === lesson.id) !== lesson) {
      yield [file, `${lesson.id} is the id of an earlier lesson`];
    }
    for (const fault of lessonFaults(lesson, isVerse)) {
      yield [file, `${lesson.id}: ${fault}`];
    }
  }
}

function* heroRules({ heroes, lessons }, isVerse) {
  for (const id of repeated(heroes.map(hero => hero.id))) {
    yield ['heroes.json', `${id} is the id of an earlier hero`];
  }
  for (const hero of heroes) {
    const faults = [
      ...hero.lessons
        .filter(id => !lessons.some(lesson => lesson.id === id))
        .map(id => `there is no lesson ${id}`),
      ...hero.passages.flatMap(passage => passageFaults(passage, isVerse)),
    ];
    yield* faults.map(fault => ['heroes.json', `${hero.id}: ${fault}`]);
  }
}

const prayerRules = ({ prayers }, isVerse) =>
  unknownRefs(prayers, isVerse).map(fault => ['prayers.json', fault]);

const absent = (keys, others) => keys.filter(key => !others.includes(key));

const strayKeys = (file, record = {}, wanted) =>
  absent(Object.keys(record), wanted).map(key => [file, `${key} is unknown`]);

const missingKeys = (file, record = {}, wanted) =>
  absent(wanted, Object.keys(record)).map(key => [file, `${key} is missing`]);

const exactKeys = (...given) => [
  ...missingKeys(...given),
  ...strayKeys(...given),
];

const inBook = (lessons, book) =>
  lessons.filter(lesson => lesson.book === book);

const sceneFaults = (book, scenes, ids) => {
  const file = `scenes/${book}.json`;
  return [
    ...(scenes?.[BOOK_SCENE] ? [] : missingKeys(file, scenes, ids)),
    ...strayKeys(file, scenes, [BOOK_SCENE, ...ids]),
  ];
};

const artRules = ({ lessons, scenes, heroes, portraits }) => [
  ...BOOKS.flatMap(book =>
    sceneFaults(book, scenes[book], inBook(lessons, book).flatMap(sceneIds)),
  ),
  ...exactKeys(
    'portraits.json',
    portraits,
    heroes.map(({ id }) => id),
  ),
];

const countFaults = (lesson, text) =>
  Object.entries({ cards: 'verse', questions: 'choice' })
    .map(([part, type]) => [part, type, stepsOfType(lesson, type).length])
    .filter(([part, , steps]) => text[part].length !== steps)
    .map(
      ([part, type, steps]) =>
        `${lesson.id} has ${text[part].length} ${part} for ${steps} ${type} steps`,
    );

// English must be whole. What a translation lacks is for `content:check`.
function* textRules({ lessons, heroes, languages }) {
  for (const [code, language] of Object.entries(languages)) {
    const keyRule = code === 'en' ? exactKeys : strayKeys;
    const idsOf = items => items.map(({ id }) => id);
    yield* keyRule(`${code}/books.json`, language.books, BOOKS);
    yield* keyRule(`${code}/heroes.json`, language.heroes, idsOf(heroes));
    for (const book of BOOKS) {
      const file = `${code}/lessons/${book}.json`;
      const own = inBook(lessons, book);
      yield* keyRule(file, language.lessons[book], idsOf(own));
      yield* own
        .filter(lesson => textOf(lesson, language))
        .flatMap(lesson => countFaults(lesson, textOf(lesson, language)))
        .map(fault => [file, fault]);
    }
  }
}

const badgeRules = ({ badges, languages }) =>
  exactKeys(
    'en/interface/badges.json',
    languages.en.areas.badges?.families,
    badges.map(({ ruleType }) => ruleType),
  );

// The built strings hold these beside the interface's areas.
const RESERVED_AREAS = [
  'books',
  'glossary',
  'heroes',
  'lessons',
  'prayers',
  'refusals',
];

const areaRules = ({ languages }) =>
  Object.entries(languages).flatMap(([code, { areas }]) =>
    RESERVED_AREAS.filter(area => area in areas).map(area => [
      `${code}/interface/${area}.json`,
      `the name ${area} is reserved`,
    ]),
  );

const RULES = [
  lessonRules,
  heroRules,
  prayerRules,
  artRules,
  textRules,
  badgeRules,
  areaRules,
];

/** Throws at the first place where the files disagree with one another. */
export const validateSources = (sources, isVerse) => {
  for (const rule of RULES) {
    const [fault] = rule(sources, isVerse);
    if (fault) {
      throw new ContentError(...fault);
    }
  }
};
