import { useCallback } from 'react';
import { useProfile } from '../../hooks/useLearner';
import { useLoaded } from '../../hooks/useLoaded';
import { useServices } from '../../hooks/useServices';
import { contentPaths } from '../../services/library';

/** Gives a function that loads a book's text, from the Bible that shows it. */
export const useBookLoader = () => {
  const { library } = useServices();
  const translation = useProfile('translation');
  return useCallback(
    book =>
      library.read(
        contentPaths.book(library.editionFor(translation, book).id, book),
      ),
    [library, translation],
  );
};

export const useBook = book => {
  const load = useBookLoader();
  return useLoaded(useCallback(() => load(book), [load, book]));
};
