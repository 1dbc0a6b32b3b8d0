import { createReport, createSubmission, DRAFT } from '@/test/accountFixtures';

import { formatAge, listFieldEdits } from './formatItemTexts';

it.each([
  ['2026-03-10T12:00:30Z', 'just now'],
  ['2026-03-10T11:01:00Z', '59 min ago'],
  ['2026-03-09T12:01:00Z', '23 h ago'],
  ['2026-03-09T12:00:00Z', '1 day ago'],
  ['2026-03-01T12:00:00Z', '9 days ago'],
])('formats the age of %s as "%s"', (timestamp, expected) => {
  expect(formatAge(timestamp, new Date('2026-03-10T12:00:00Z'))).toBe(expected);
});

it('lists only the edited fields of a submission', () => {
  const item = createSubmission();
  const editedItem = { ...item, draft: { ...DRAFT, lat: 52.001, address: '' } };

  expect(listFieldEdits(item, editedItem)).toEqual([
    { field: 'position', previousText: '52.00000, 5.00000', text: '52.00100, 5.00000' },
    { field: 'address', previousText: DRAFT.address, text: '' },
  ]);
});

it('lists the edited reason of a report', () => {
  const item = { ...createReport({ reason: 'closed' }), type: 'report' };

  expect(listFieldEdits(item, { ...item, reason: 'wrongInfo' })).toEqual([
    { field: 'reason', previousText: 'Closed', text: 'Wrong info' },
  ]);
});
