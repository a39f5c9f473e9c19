import { isCapitalised } from '../exercises/writingSystems.js';
import { formsOf } from '../glossary.js';

/** The whole text of each lesson and hero, by a key such as `lessons.gen-ark`. */
const storiesOf = strings => {
  const stories = new Map();
  for (const [key, text] of strings) {
    const [story] = key.match(/^(lessons|heroes)\.[^.]+/) ?? [];
    if (story) {
      stories.set(story, `${stories.get(story) ?? ''}\n${text}`);
    }
  }
  return stories;
};

// The ten languages inflect a name by adding to it (Noahs, 노아가), or at most
// by changing a final s (Jesus, Jesu).
const uses = (text, name) => text.includes(name.replace(/s$/, ''));

/** A story is judged whole, since a sentence may say "he" for the name. */
export const glossaryFaults = ({ own, english, language }) => {
  const names = Object.entries(language.glossary ?? {}).filter(([name]) =>
    isCapitalised(name),
  );
  const originals = storiesOf(english);
  return [...storiesOf(own)].flatMap(([key, text]) =>
    names
      .filter(([name]) => new RegExp(`\\b${name}\\b`).test(originals.get(key)))
      .filter(([, entry]) => !formsOf(entry).some(form => uses(text, form)))
      .map(([name, form]) => ({
        kind: 'glossary',
        key,
        cause: `names ${name} in English but never "${form}"`,
      })),
  );
};
