import { z } from 'zod';
import { MAX_BATCH } from '../../rules/events/index.js';
import { REPORT_LENGTH, utcOffset } from '../../rules/inputs.js';
import { signedIn } from '../auth/guards.js';
import { parseInput } from '../http/refusal.js';
import { isoTime } from '../http/times.js';
import { syncLearner } from './sync.js';

// The longest honest event is a report whose every character is sent as two
// `\uXXXX` escapes. Its other fields take under a kilobyte.
const bodyLimit = MAX_BATCH * (REPORT_LENGTH * 12 + 1024);

const syncInput = z.object({
  utcOffset,
  // Not z.array, which would visit every item before it looked at the length.
  events: z
    .custom(Array.isArray)
    .refine(events => events.length <= MAX_BATCH, 'too_large'),
  since: z.int().min(0).optional(),
});

const idAsSent = raw => (typeof raw?.id === 'string' ? raw.id : null);

export const syncRoutes = async app => {
  app.post('/sync', { bodyLimit, onRequest: signedIn }, async request => {
    const input = parseInput(syncInput, request.body);
    const { outcomes, summary, state, language, now } = await syncLearner(
      app,
      request.caller.userId,
      input,
    );
    return {
      results: outcomes.map(({ status, code }, index) => ({
        id: idAsSent(input.events[index]),
        status,
        code,
        message: code && app.messageOf(code, language),
      })),
      progress: { ...summary, nextHeartAt: isoTime(summary.nextHeartAt) },
      serverTime: isoTime(now),
      state,
    };
  });
};
