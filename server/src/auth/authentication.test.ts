import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { it, RIDER_EMAIL } from '../../test/accountFixtures';
import { ApiClient, formatStatus } from '../../test/apiClient';
import {
  insertTestPoint,
  startThread,
  submitPoint,
  submitReport,
} from '../../test/contributionFixtures';
import { createTestServer } from '../../test/testServer';

const THREAD_OWNER_ENDPOINTS = [
  'GET /threads/:threadId',
  'PATCH /threads/:threadId',
  'DELETE /threads/:threadId',
  'POST /threads/:threadId/messages',
  'PATCH /threads/:threadId/messages/:messageId',
  'DELETE /threads/:threadId/messages/:messageId',
];
const OWNER_ENDPOINTS = [
  ...THREAD_OWNER_ENDPOINTS,
  'PATCH /submissions/:submissionId',
  'DELETE /submissions/:submissionId',
  'PATCH /reports/:reportId',
  'DELETE /reports/:reportId',
];
const USER_ENDPOINTS = [
  'DELETE /auth/sessions/current',
  'GET /me',
  'PATCH /me',
  'DELETE /me',
  'GET /me/saved-points',
  'PUT /me/saved-points/:pointId',
  'DELETE /me/saved-points/:pointId',
  'GET /submissions',
  'POST /submissions',
  'GET /reports',
  'POST /reports',
];
const MODERATOR_ENDPOINTS = [
  'GET /moderation/queue',
  'GET /moderation/submissions/:submissionId',
  'POST /moderation/submissions/:submissionId/approve',
  'POST /moderation/submissions/:submissionId/reject',
  'POST /moderation/submissions/:submissionId/merge',
  'GET /moderation/reports/:reportId',
  'POST /moderation/reports/:reportId/resolve',
  'POST /moderation/reports/:reportId/dismiss',
  'POST /moderation/reports/:reportId/merge',
  'PATCH /moderation/points/:pointId',
  'GET /moderation/threads',
  'GET /moderation/threads/:threadId',
  'POST /moderation/threads/:threadId/messages',
];

/** Without `ids`, the path is invalid, which shows that access is checked before validation. */
async function callEndpoint(client, endpoint, ids = {}) {
  const [method, pathPattern] = endpoint.split(' ');
  const url = pathPattern.replace(/:(\w+)/g, (_match, name) => ids[name] ?? 'invalid-id');
  return formatStatus(await client.sendRequest(method, url, { text: 'A changed message' }));
}

async function createOwnedItems(owner, database) {
  const submission = await submitPoint(owner);
  const report = await submitReport(owner, await insertTestPoint(database));
  return { submissionId: submission.id, reportId: report.id, ...(await createOwnedThread(owner)) };
}

async function createOwnedThread(owner) {
  const thread = await startThread(owner);
  const message = await owner.postJson(`/threads/${thread.id}/messages`, { text: 'Any news?' });
  return { threadId: thread.id, messageId: message.id };
}

describe('a caller without a token', () => {
  it.for([...OWNER_ENDPOINTS, ...USER_ENDPOINTS, ...MODERATOR_ENDPOINTS, 'GET /threads'])(
    'is refused by %s',
    async (endpoint, { anonymous }) => {
      expect(await callEndpoint(anonymous, endpoint)).toBe('401 unauthenticated');
    },
  );
});

describe('a guest', () => {
  it.for([...USER_ENDPOINTS, ...MODERATOR_ENDPOINTS])(
    'is refused by %s',
    async (endpoint, { guest }) => {
      expect(await callEndpoint(guest, endpoint)).toBe('401 unauthenticated');
    },
  );

  it.for(THREAD_OWNER_ENDPOINTS)('cannot %s of another guest', async (endpoint, { guest }) => {
    const ids = await createOwnedThread(guest.withHeaders({ 'guest-token': randomUUID() }));

    expect(await callEndpoint(guest, endpoint, ids)).toBe('404 not_found');
  });
});

describe('a user', () => {
  it.for(MODERATOR_ENDPOINTS)('is refused by %s', async (endpoint, { rider }) => {
    expect(await callEndpoint(rider, endpoint)).toBe('403 forbidden');
  });

  it.for(OWNER_ENDPOINTS)(
    'cannot %s of another user',
    async (endpoint, { rider, otherRider, database }) => {
      const ids = await createOwnedItems(otherRider, database);

      expect(await callEndpoint(rider, endpoint, ids)).toBe('404 not_found');
    },
  );
});

describe('the OpenAPI document', () => {
  it.for([
    ['/points', undefined],
    ['/threads', [{ bearerToken: [] }, { guestToken: [] }]],
    ['/me', [{ bearerToken: [] }]],
    ['/moderation/queue', [{ bearerToken: ['moderator'] }]],
  ])('states the tokens that GET %s accepts', async ([path, expectedSecurity]) => {
    const server = await createTestServer({});
    await server.ready();

    expect(server.swagger().paths[path].get.security).toEqual(expectedSecurity);
  });
});

describe('the log of a sign-in', () => {
  it('holds no address, code or token', async ({ database, mailer }) => {
    const lines = [];
    const logger = { stream: { write: (line) => lines.push(line) } };
    const client = new ApiClient(await createTestServer({ database, mailer }, { logger }));

    await client.post('/auth/codes', { email: RIDER_EMAIL });
    const code = mailer.codesByEmail.get(RIDER_EMAIL);
    const { token } = await client.postJson('/auth/sessions', { email: RIDER_EMAIL, code });
    await client.withHeaders({ authorization: `Bearer ${token}` }).get('/me');

    expect(lines).not.toEqual([]);
    expect(lines.join('')).not.toMatch(new RegExp(`${RIDER_EMAIL}|\\b${code}\\b|${token}`));
  });
});
