import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { preferredLanguage } from '../../rules/languages.js';
import { API_URL } from '../config/server';
import { createObservable } from '../utils/observable';
import { createApi } from './api';
import { readAsset } from './assets';
import { openClock } from './clock';
import { newId } from './ids';
import { openLibrary } from './library';
import { openSession } from './session';
import { createStorage } from './storage';
import { openTranslator } from './translator';

/** Opens what the app runs on. It reads only this phone, never the server. */
export const openServices = async () => {
  const storage = createStorage(createAsyncStorage('lampstep'));
  const [library, clock] = await Promise.all([
    openLibrary(readAsset),
    openClock(storage.clockOffset),
  ]);
  const translator = await openTranslator(
    library,
    storage.language,
    preferredLanguage(getLocales().map(locale => locale.languageTag)),
  );
  // A passing message: `{key}` of a string, or an error with its `code`.
  const notice = createObservable(null);

  const session = await openSession({
    api: createApi({
      baseUrl: API_URL,
      clock,
      language: translator.language.get,
    }),
    catalog: library.catalog,
    storage,
    clock,
    newId,
    onRefusal: notice.set,
  });

  return { library, storage, clock, translator, notice, session };
};
