import { describe, expect } from 'vitest';

import { it } from '../../test/accountFixtures';
import { countParallelStatuses, formatStatus } from '../../test/apiClient';
import {
  BUSINESS_REQUEST,
  decideSubmission,
  DRAFT,
  insertTestPoint,
  listPointRows,
  NEW_POINT_REQUEST,
  offsetFromDraft,
  submitPoint,
} from '../../test/contributionFixtures';

const ACTIONS = ['approve', 'reject', 'merge'];

/** Returns request fields that are valid for every action. */
async function createDecisionFields(database) {
  return { reason: 'Not public', pointId: await insertTestPoint(database) };
}

describe('approving a submission', () => {
  it.for([
    ['contribution', NEW_POINT_REQUEST],
    ['business', BUSINESS_REQUEST],
  ])(
    'creates an active point with source %s',
    async ([source, body], { rider, moderator, database }) => {
      const submission = await rider.postJson('/submissions', body);

      await decideSubmission(moderator, submission, 'approve');

      expect(await listPointRows(database)).toMatchObject([
        { ...DRAFT, source, status: 'active', verified: false, createdBy: submission.userId },
      ]);
    },
  );

  it('links the submission to its point', async ({ rider, moderator, database }) => {
    const response = await decideSubmission(moderator, await submitPoint(rider), 'approve');

    const [point] = await listPointRows(database);
    expect(response.json()).toMatchObject({
      status: 'approved',
      resultPointId: point.id,
      decidedAt: expect.any(String),
    });
  });

  it("applies the moderator's corrections", async ({ rider, moderator, database }) => {
    const submission = await submitPoint(rider, { hours: '9-17', notes: 'BEST SHOP' });

    await decideSubmission(moderator, submission, 'approve', {
      draft: { notes: '' },
      verified: true,
    });

    expect(await listPointRows(database)).toMatchObject([
      { hours: '9-17', notes: '', verified: true },
    ]);
  });

  it('lets one of several parallel decisions win', async ({ rider, moderator, database }) => {
    const submission = await submitPoint(rider);

    const counts = await countParallelStatuses(6, () =>
      decideSubmission(moderator, submission, 'approve'),
    );

    expect(counts).toEqual({ 200: 1, '409 already_decided': 5 });
    expect(await listPointRows(database)).toHaveLength(1);
  });

  it('answers 404 after the owner deleted it', async ({ rider, moderator }) => {
    const submission = await submitPoint(rider);
    await rider.delete(`/submissions/${submission.id}`);

    const response = await decideSubmission(moderator, submission, 'approve');

    expect(formatStatus(response)).toBe('404 not_found');
  });
});

describe('rejecting a submission', () => {
  it('shows the reason to the owner', async ({ rider, moderator }) => {
    await decideSubmission(moderator, await submitPoint(rider), 'reject', { reason: 'Not public' });

    const { submissions } = await rider.getJson('/submissions');

    expect(submissions).toMatchObject([{ status: 'rejected', rejectReason: 'Not public' }]);
  });

  it('needs a reason', async ({ rider, moderator }) => {
    const submission = await submitPoint(rider);

    const response = await decideSubmission(moderator, submission, 'reject', { reason: ' ' });

    expect(formatStatus(response)).toBe('400 invalid_request');
  });
});

describe('merging a submission', () => {
  it('links the submission to the point', async ({ rider, moderator, database }) => {
    const submission = await submitPoint(rider);
    const pointId = await insertTestPoint(database);

    const response = await decideSubmission(moderator, submission, 'merge', { pointId });

    expect(response.json()).toMatchObject({ status: 'merged', resultPointId: pointId });
  });

  it('takes the submitted texts that are not empty', async ({ rider, moderator, database }) => {
    const submission = await submitPoint(rider, { hours: '8-20', notes: '' });
    const pointId = await insertTestPoint(database, { hours: '9-17', notes: 'Back yard' });

    await decideSubmission(moderator, submission, 'merge', { pointId, draft: { notes: ' ' } });

    expect(await listPointRows(database)).toMatchObject([
      { hours: '8-20', notes: 'Back yard', isModerated: true },
    ]);
  });

  it('keeps the category and position of the point', async ({ rider, moderator, database }) => {
    const submission = await submitPoint(rider);
    const values = { category: 'store', ...offsetFromDraft(20) };
    const pointId = await insertTestPoint(database, values);

    await decideSubmission(moderator, submission, 'merge', { pointId });

    expect(await listPointRows(database)).toMatchObject([{ ...values, name: DRAFT.name }]);
  });

  it('prefers the values that the moderator chose', async ({ rider, moderator, database }) => {
    const submission = await submitPoint(rider);
    const pointId = await insertTestPoint(database);
    const draft = { name: 'Harbour Cycles', ...offsetFromDraft(5) };

    await decideSubmission(moderator, submission, 'merge', { pointId, draft });

    expect(await listPointRows(database)).toMatchObject([draft]);
  });

  it("keeps an imported point's name of one character", async ({ rider, moderator, database }) => {
    const submission = await submitPoint(rider);
    const draft = { name: 'P' };
    const pointId = await insertTestPoint(database, draft);

    await decideSubmission(moderator, submission, 'merge', { pointId, draft });

    expect(await listPointRows(database)).toMatchObject([{ ...draft, isModerated: true }]);
  });

  it('refuses a retired point', async ({ rider, moderator, database }) => {
    const submission = await submitPoint(rider);
    const pointId = await insertTestPoint(database, { status: 'retired' });

    const response = await decideSubmission(moderator, submission, 'merge', { pointId });

    expect(formatStatus(response)).toBe('409 point_retired');
  });
});

describe('after an edit by the owner', () => {
  it.for(ACTIONS)(
    'refuses to %s, and returns the new text',
    async (action, { rider, moderator, database }) => {
      const submission = await submitPoint(rider);
      const fields = await createDecisionFields(database);
      await rider.patch(`/submissions/${submission.id}`, { draft: { name: 'New name' } });

      const response = await decideSubmission(moderator, submission, action, fields);

      expect(formatStatus(response)).toBe('409 version_conflict');
      expect(response.json().details).toMatchObject({ version: 2, draft: { name: 'New name' } });
    },
  );
});

describe.for(ACTIONS)('after the decision to %s', (firstAction) => {
  it.for(ACTIONS)('refuses to %s', async (action, { rider, moderator, database }) => {
    const submission = await submitPoint(rider);
    const fields = await createDecisionFields(database);
    await decideSubmission(moderator, submission, firstAction, fields);

    const response = await decideSubmission(moderator, submission, action, fields);

    expect(formatStatus(response)).toBe('409 already_decided');
  });

  it.for(['PATCH', 'DELETE'])(
    "refuses the owner's %s",
    async (method, { rider, moderator, database }) => {
      const submission = await submitPoint(rider);
      const fields = await createDecisionFields(database);
      await decideSubmission(moderator, submission, firstAction, fields);

      const response = await rider.sendRequest(method, `/submissions/${submission.id}`, {});

      expect(formatStatus(response)).toBe('409 already_decided');
    },
  );
});
