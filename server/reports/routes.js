import { z } from 'zod';
import { moderatorsOnly } from '../auth/guards.js';
import { parseInput, Refusal } from '../http/refusal.js';
import { isoTime } from '../http/times.js';
import { listReports, setReportState } from './queries.js';

const reportState = z.enum(['open', 'fixed', 'rejected']);

const cursorOf = ({ createdAt, id }) => `${createdAt}_${id}`;

const positionOf = cursor => {
  const [createdAt, id] = cursor.split('_');
  return { createdAt: Number(createdAt), id };
};

const listInput = z.object({
  state: reportState.default('open'),
  limit: z.coerce.number().int().min(1).max(100).default(50),
  cursor: z
    .string()
    .regex(/^\d{1,15}_[\da-f-]{36}$/)
    .optional(),
});

const changeInput = z.object({ state: reportState });

const reportId = z.guid('not_found').toLowerCase();

const present = report => ({ ...report, createdAt: isoTime(report.createdAt) });

export const reportRoutes = async app => {
  const { db } = app;
  app.addHook('onRequest', moderatorsOnly);

  app.get('/reports', async request => {
    const { state, limit, cursor } = parseInput(listInput, request.query);
    const before = cursor && positionOf(cursor);
    // One more than a page shows whether another page follows.
    const found = await listReports(db, { state, before, limit: limit + 1 });
    return {
      reports: found.slice(0, limit).map(present),
      next: found.length > limit ? cursorOf(found[limit - 1]) : null,
    };
  });

  app.patch('/reports/:id', async request => {
    const id = parseInput(reportId, request.params.id);
    const { state } = parseInput(changeInput, request.body);
    const report = await setReportState(db, id, state);
    if (!report) {
      throw new Refusal('not_found');
    }
    return { report: present(report) };
  });
};
