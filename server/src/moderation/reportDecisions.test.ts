import { describe, expect } from 'vitest';

import { it as accountTest } from '../../test/accountFixtures';
import { countParallelStatuses, formatStatus } from '../../test/apiClient';
import {
  decideReport,
  insertTestPoint,
  listPointRows,
  submitReport,
} from '../../test/contributionFixtures';

const ACTIONS = ['resolve', 'dismiss', 'merge'];

const it = accountTest.extend({
  report: async ({ rider, database }, use) => {
    const pointId = await insertTestPoint(database, { hours: '9-17', notes: 'Back yard' });
    await use(await submitReport(rider, pointId));
  },
  /** Request fields that are valid for every action. */
  fields: async ({ database }, use) => {
    const pointId = await insertTestPoint(database, { name: 'Quay Cycles', hours: '8-20' });
    await use({ reason: 'Still open', pointId });
  },
});

describe('resolving a report', () => {
  it.for([{ hours: '10-18' }, { status: 'retired' }])(
    'applies %j to the point',
    async (pointUpdate, { moderator, report }) => {
      const response = await decideReport(moderator, report, 'resolve', { pointUpdate });

      expect(response.json()).toMatchObject({ status: 'resolved', point: pointUpdate });
    },
  );

  it('leaves the point unchanged without pointUpdate', async ({ moderator, report }) => {
    const response = await decideReport(moderator, report, 'resolve');

    expect(response.json()).toMatchObject({ status: 'resolved', point: report.point });
  });
});

describe('merging a reported duplicate', () => {
  it('retires the reported point', async ({ moderator, report, fields }) => {
    const response = await decideReport(moderator, report, 'merge', fields);

    expect(response.json()).toMatchObject({ status: 'resolved', point: { status: 'retired' } });
  });

  it('fills only the empty fields of the other point', async ({
    moderator,
    report,
    fields,
    database,
  }) => {
    await decideReport(moderator, report, 'merge', fields);

    const point = (await listPointRows(database)).find(({ status }) => status === 'active');
    expect(point).toMatchObject({ name: 'Quay Cycles', hours: '8-20', notes: 'Back yard' });
  });

  it('refuses to merge a point into itself', async ({ moderator, report }) => {
    const pointId = report.pointId.toUpperCase();

    const response = await decideReport(moderator, report, 'merge', { pointId });

    expect(formatStatus(response)).toBe('400 invalid_request');
  });

  it('keeps one of two points that are merged into each other at once', async ({
    otherRider,
    moderator,
    report,
    fields,
  }) => {
    const reports = [report, await submitReport(otherRider, fields.pointId)];

    const counts = await countParallelStatuses(2, (index) =>
      decideReport(moderator, reports[index], 'merge', { pointId: reports[1 - index].pointId }),
    );

    expect(counts).toEqual({ 200: 1, '409 point_retired': 1 });
  });
});

describe('dismissing a report', () => {
  it('shows the reason to the owner', async ({ rider, moderator, report }) => {
    await decideReport(moderator, report, 'dismiss', { reason: 'Still open' });

    const { reports } = await rider.getJson('/reports');

    expect(reports).toMatchObject([{ status: 'dismissed', dismissReason: 'Still open' }]);
  });

  it('needs a reason', async ({ moderator, report }) => {
    const response = await decideReport(moderator, report, 'dismiss');

    expect(formatStatus(response)).toBe('400 invalid_request');
  });
});

describe('parallel decisions', () => {
  it('have one winner', async ({ moderator, report, fields }) => {
    const counts = await countParallelStatuses(3, (index) =>
      decideReport(moderator, report, ACTIONS[index], fields),
    );

    expect(counts).toEqual({ 200: 1, '409 already_decided': 2 });
  });
});

describe('after an edit by the owner', () => {
  it.for(ACTIONS)(
    'refuses to %s, and returns the new text',
    async (action, { rider, moderator, report, fields }) => {
      await rider.patch(`/reports/${report.id}`, { comment: 'Open again' });

      const response = await decideReport(moderator, report, action, fields);

      expect(formatStatus(response)).toBe('409 version_conflict');
      expect(response.json().details).toMatchObject({ version: 2, comment: 'Open again' });
    },
  );
});

describe.for(ACTIONS)('after the decision to %s', (firstAction) => {
  it.for(ACTIONS)('refuses to %s', async (action, { moderator, report, fields }) => {
    await decideReport(moderator, report, firstAction, fields);

    const response = await decideReport(moderator, report, action, fields);

    expect(formatStatus(response)).toBe('409 already_decided');
  });

  it.for(['PATCH', 'DELETE'])(
    "refuses the owner's %s",
    async (method, { rider, moderator, report, fields }) => {
      await decideReport(moderator, report, firstAction, fields);

      const response = await rider.sendRequest(method, `/reports/${report.id}`, {});

      expect(formatStatus(response)).toBe('409 already_decided');
    },
  );
});
