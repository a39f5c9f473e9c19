import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { parseRef } from '../../../rules/books.js';
import { FREE_BOOK, isBookOpen } from '../../../rules/premium.js';
import { useProfile, useSummary } from '../../hooks/useLearner';

const BEGINNING = `${FREE_BOOK}.1.1`;

const atRef = ref => ({ book: parseRef(ref).book, ref });

/**
 * Where the reader was last sent: `{book, ref}` in KJV numbers, or `{book,
 * chapter, verse?}` in the edition's own, which a KJV reference cannot always
 * tell apart. `remember` takes the reference that reading has since reached.
 */
export const useVisit = (rememberedRef = BEGINNING, storedPlace) => {
  const navigation = useNavigation();
  const askedRef = useRoute().params?.ref;
  const translation = useProfile('translation');
  const isPremium = useSummary('isPremium');
  const reached = useRef(rememberedRef);
  const [visit, setVisit] = useState({
    ...atRef(rememberedRef),
    translation,
    count: 0,
  });

  const go = useCallback(
    place =>
      setVisit(({ count }) => ({ ...place, translation, count: count + 1 })),
    [translation],
  );

  if (visit.translation !== translation) {
    go(atRef(reached.current));
  }

  const open = useCallback(
    place =>
      isBookOpen(place.book, isPremium)
        ? go(place)
        : navigation.navigate('Paywall'),
    [go, isPremium, navigation],
  );

  useEffect(() => {
    if (askedRef) {
      // Used up, so that asking for the same verse again opens it again.
      navigation.setParams({ ref: undefined });
      open({ ...atRef(askedRef), selectsVerse: true });
    }
  }, [askedRef, navigation, open]);

  const remember = useCallback(
    ref => {
      if (ref !== reached.current) {
        reached.current = ref;
        storedPlace.keep(ref);
      }
    },
    [storedPlace],
  );

  return { visit, open, remember };
};
