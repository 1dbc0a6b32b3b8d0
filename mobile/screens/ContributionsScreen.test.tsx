import { act, screen, waitFor } from '@testing-library/react-native';

import { getRequestBodies, openProfile, serveAccountLists } from '@/test/accountActions';
import { createReport, createSubmission, DRAFT } from '@/test/accountFixtures';
import { mockApi } from '@/test/mockApi';
import { createPoint } from '@/test/pointFixture';
import { createSignedInServices } from '@/test/session';
import { chooseOption, fillField, pressButton } from '@/test/userActions';

const EMPTY_MESSAGE = 'No contributions yet. Long-press the map to add a point.';
const decidedRefusal = { code: 'already_decided', message: 'Already approved.' };

async function openContributions(lists) {
  serveAccountLists(lists);
  const services = await openProfile(await createSignedInServices());
  await pressButton('My Contributions');
  return services;
}

async function renameSubmission() {
  await pressButton('Edit');
  await fillField('Name', 'Chain Gang');
  await pressButton('Save changes');
}

it('saves the edited name of a pending submission', async () => {
  const submission = createSubmission();
  mockApi
    .onPatch(`/submissions/${submission.id}`)
    .reply(({ data }) => [200, Object.assign(submission, JSON.parse(data))]);
  await openContributions({ submissions: [submission] });

  await renameSubmission();

  expect(await screen.findByRole('heading', { name: 'Chain Gang' })).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

it('deletes a pending submission after a confirmation', async () => {
  const submissions = [createSubmission()];
  mockApi.onDelete(`/submissions/${submissions[0].id}`).reply(() => {
    submissions.pop();
    return [204];
  });
  await openContributions({ submissions });

  await pressButton('Delete');
  await pressButton('Yes, delete');

  await waitFor(() => expect(submissions).toEqual([]));
  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

it('saves the edited reason of an open report', async () => {
  const report = createReport();
  mockApi.onPatch().reply(200);
  await openContributions({ reports: [report] });

  await pressButton('Edit');
  await chooseOption('Duplicate');
  await pressButton('Save changes');

  await screen.findByText('Open');
  expect(getRequestBodies('patch', `/reports/${report.id}`)).toMatchObject([
    { reason: 'duplicate' },
  ]);
});

it('shows the reason of a rejection in place of the edit actions', async () => {
  const decidedAt = '2026-01-03T00:00:00.000Z';

  await openContributions({
    submissions: [createSubmission({ status: 'rejected', rejectReason: 'It closed.', decidedAt })],
  });

  expect(await screen.findByText('It closed.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).not.toBeOnTheScreen();
});

it('shows the retired point of a report as no longer listed', async () => {
  await openContributions({
    reports: [createReport({ point: createPoint({ status: 'retired' }) })],
  });

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
});

it('shows a submission again when its deletion is refused', async () => {
  mockApi.onDelete().reply(409, decidedRefusal);
  await openContributions({ submissions: [createSubmission()] });

  await pressButton('Delete');
  await pressButton('Yes, delete');

  expect(await screen.findByText(decidedRefusal.message)).toBeOnTheScreen();
});

describe('when an offline edit is refused', () => {
  async function sendOfflineEdit(refusal) {
    mockApi.onPatch().replyOnce(409, refusal);
    const { connectivity } = await openContributions({ submissions: [createSubmission()] });
    await screen.findByText('Pending');
    act(() => connectivity.setOnline(false));
    await renameSubmission();
    await screen.findByText('Waiting to send');
    act(() => connectivity.setOnline(true));
    await screen.findByText(refusal.message);
  }

  it("restores the server's copy once the change is discarded", async () => {
    await sendOfflineEdit(decidedRefusal);

    await pressButton('Discard change');

    expect(await screen.findByText(DRAFT.name)).toBeOnTheScreen();
  });

  it('sends a duplicate once it is confirmed', async () => {
    await sendOfflineEdit({
      code: 'duplicate_point',
      message: 'Close by.',
      details: createPoint(),
    });
    mockApi.onPatch().reply(200);

    await pressButton('See the existing point');
    await pressButton('Submit anyway');

    await screen.findByText('Pending');
    expect(JSON.parse(mockApi.history.patch[1].data)).toMatchObject({ duplicateConfirmed: true });
  });
});
