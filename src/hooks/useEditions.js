import { useProfile } from './useLearner';
import { useServices } from './useServices';
import { useWording } from './useWording';

/** Every Bible as an option: the learner's language first, those not here last. */
export const useEditionOptions = () => {
  const { t } = useWording();
  const { editions } = useServices().library;
  const language = useProfile('language');

  const rank = edition =>
    (edition.installed ? 0 : 2) + (edition.language === language ? 0 : 1);

  const noteOf = ({ id, installed, licensed }) => {
    if (installed) {
      return id;
    }
    return t(licensed ? 'bibles.needsLicence' : 'bibles.notInstalled', { id });
  };

  return [...editions]
    .sort((a, b) => rank(a) - rank(b))
    .map(edition => ({
      value: edition.id,
      title: edition.name,
      language: edition.language,
      subtitle: noteOf(edition),
      disabled: !edition.installed,
    }));
};

/** Why the text shown is from `edition` and not the learner's Bible, if it is. */
export const useEditionNote = edition => {
  const { t } = useWording();
  const { library } = useServices();
  const translation = useProfile('translation');
  if (edition.id === translation) {
    return null;
  }
  const chosen = library.edition(translation);
  return t(
    chosen?.installed ? 'bibles.lacksPassage' : 'bibles.showingEnglish',
    {
      name: chosen?.name ?? translation,
    },
  );
};
