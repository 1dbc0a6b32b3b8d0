import { DRAFT } from '@/test/accountFixtures';

import { buildMergedDraft, DEFAULT_MERGE_CHOICES, listMergeFields } from './mergeFields';

function createDrafts(existing, proposed) {
  return { existing: { ...DRAFT, ...existing }, proposed: { ...DRAFT, ...proposed } };
}

it('lists no field that both drafts leave empty', () => {
  const fields = listMergeFields(createDrafts({}, { notes: 'Covered.' }), {});

  expect(fields.map(({ field }) => field)).toEqual([
    'name',
    'category',
    'position',
    'address',
    'notes',
  ]);
});

it.each([
  ['proposed', { hours: 'Mon–Fri' }, { hours: '' }],
  ['existing', { hours: '' }, { hours: 'Mon–Fri' }],
])('ignores the choice of an empty %s value', (side, existing, proposed) => {
  const drafts = createDrafts(existing, proposed);

  expect(buildMergedDraft(drafts, { hours: side })).toEqual({ hours: 'Mon–Fri' });
});

it('takes both coordinates from the chosen position', () => {
  const drafts = createDrafts({}, { lat: 52.0001 });

  expect(buildMergedDraft(drafts, { position: 'proposed' })).toEqual({ lat: 52.0001, lng: 5 });
});

it.each([
  ['submission', 'New name'],
  ['report', DRAFT.name],
])('gives the merge of a %s the name "%s" and the existing category', (source, name) => {
  const drafts = createDrafts({}, { name: 'New name', category: 'store' });

  expect(buildMergedDraft(drafts, DEFAULT_MERGE_CHOICES[source])).toEqual({
    name,
    category: DRAFT.category,
  });
});
