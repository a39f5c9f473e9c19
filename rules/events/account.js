import { z } from 'zod';
import {
  editionId,
  identifier,
  profileChanges,
  reportInput,
} from '../inputs.js';
import { LANGUAGE_CODES } from '../languages.js';
import { refuse } from './turn.js';

export const profileChanged = {
  fields: { changes: profileChanges },
  apply: (_turn, event) => ({ profile: event.changes }),
};

export const questionReported = {
  fields: {
    lessonId: identifier,
    stepIndex: z.int().min(0),
    language: z.enum(LANGUAGE_CODES),
    translation: editionId,
    ...reportInput.shape,
  },
  apply: (turn, event) =>
    turn.catalog.step(event) ? undefined : refuse('not_a_question'),
};
