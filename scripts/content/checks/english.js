import { isCapitalised } from '../exercises/writingSystems.js';
import { originalsOf } from './keys.js';
import { PLACEHOLDER } from './strings.js';

const MIN_WORDS = 3;
const MOSTLY = 0.6;

const wordsOf = text =>
  text
    .replace(PLACEHOLDER, ' ')
    .toLowerCase()
    .match(/\p{L}+(?:['’-]\p{L}+)*/gu) ?? [];

const grammarOf = ({ wordLists }) =>
  new Set(
    [
      'coordinators',
      'subordinators',
      'subjects',
      'determiners',
      'functionWords',
    ]
      .flatMap(list => wordLists[list])
      .flatMap(wordsOf),
  );

/** Loanwords are no proof, so a string must also have English grammar in it. */
const englishDetector = ({ language, englishLanguage, english }) => {
  const ownGrammar = grammarOf(language);
  const grammar = grammarOf(englishLanguage);
  const vocabulary = new Set([...english.values()].flatMap(wordsOf));
  return text => {
    const words = wordsOf(text);
    const foreign = words.filter(
      word =>
        (vocabulary.has(word) || grammar.has(word)) && !ownGrammar.has(word),
    );
    return (
      words.length >= MIN_WORDS &&
      foreign.length > words.length * MOSTLY &&
      foreign.some(word => grammar.has(word))
    );
  };
};

// Many names are spelt alike everywhere; `glossaryFaults` watches their use.
const isGlossaryName = key =>
  key.startsWith('glossary.') && isCapitalised(key.slice('glossary.'.length));

export const englishFaults = catalogue => {
  const { own, english, language } = catalogue;
  const listed = language.sameAsEnglish ?? [];
  const isMostlyEnglish = englishDetector(catalogue);
  const isCopy = (key, text) =>
    wordsOf(text).length > 0 &&
    originalsOf(key, english).some(
      original => wordsOf(original).join() === wordsOf(text).join(),
    );
  const left = [...own]
    .filter(([key, text]) => isCopy(key, text) || isMostlyEnglish(text))
    .map(([key]) => key);
  return [
    ...left
      .filter(key => !listed.includes(key) && !isGlossaryName(key))
      .map(key => ({
        kind: 'english',
        key,
        cause: `is English ("${own.get(
          key,
        )}"); translate it, or list it in sameAsEnglish.json`,
      })),
    ...listed
      .filter(key => !left.includes(key))
      .map(key => ({
        kind: 'extra',
        key,
        cause: 'is in sameAsEnglish.json but is not English',
      })),
  ];
};
