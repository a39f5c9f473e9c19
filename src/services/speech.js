import * as Speech from 'expo-speech';
import { LANGUAGES, languageOfTag } from '../../rules/languages.js';

// A browser with no voices never answers the question.
const VOICE_LIST_WAIT = 1000;

const hasVoice = async language => {
  const voices = await Promise.race([
    Speech.getAvailableVoicesAsync(),
    new Promise(resolve => setTimeout(resolve, VOICE_LIST_WAIT, [])),
  ]);
  return voices.some(voice => languageOfTag(voice.language) === language);
};

let stopCurrent = null;

/**
 * Reads `{text, language}` passages in turn with the phone's voice, and cuts off
 * whatever was being read. `ended` gives false when a voice is missing.
 */
export const readAloud = passages => {
  stopCurrent?.();
  let isStopped = false;
  let endPassage = null;

  const stop = () => {
    if (!isStopped) {
      isStopped = true;
      Speech.stop();
      endPassage?.(true);
    }
  };

  const say = ({ text, language }) =>
    new Promise(resolve => {
      endPassage = resolve;
      Speech.speak(text, {
        language: LANGUAGES[language]?.locale ?? language,
        onDone: () => resolve(true),
        onStopped: () => resolve(true),
        onError: () => resolve(false),
      });
    });

  const readAll = async () => {
    for (const passage of passages) {
      const canSpeak = await hasVoice(passage.language);
      if (isStopped) {
        return true;
      }
      if (!canSpeak || !(await say(passage))) {
        return false;
      }
    }
    return true;
  };

  stopCurrent = stop;
  const ended = readAll()
    .catch(() => false)
    .finally(() => {
      isStopped = true;
    });
  return { stop, ended };
};
