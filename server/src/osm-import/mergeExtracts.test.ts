import { describe, expect, it } from 'vitest';

import { createWorkspace } from '../../test/importFixtures';
import { mergeExtracts } from './mergeExtracts';
import { OPL_FORMAT, runOsmium } from './osmium';
import { writeLines } from './selectObjects';

/** Takes the OPL lines of each extract, the newest first, and returns the merged lines. */
async function mergeLines(...extracts) {
  const workspace = await createWorkspace();
  const paths = await Promise.all(extracts.map((lines) => writeLines(workspace, 'opl', lines)));
  const { path, signal } = await mergeExtracts(workspace, paths);
  return (await runOsmium(['cat', path, '-f', OPL_FORMAT], signal)).split('\n');
}

function createNodes(...ids) {
  return ids.map((id) => `n${id} T x${id} y1`);
}

it('keeps an object that two extracts share once', async () => {
  const lines = await mergeLines(createNodes(1, 2), createNodes(2, 3));

  expect(lines).toEqual(createNodes(1, 2, 3));
});

it('keeps the newest copy of each kind of object', async () => {
  const extracts = ['new', 'old', 'older', 'oldest'].map((name) => [
    `n1 Tname=${name} x1 y1`,
    `w1 Tname=${name} Nn1,n2`,
    `r1 Tname=${name} Mw1@`,
  ]);

  expect(await mergeLines(...extracts)).toEqual(extracts[0]);
});

describe('a way', () => {
  it.each([
    ['end', [1, 2, 3], [2, 3, 4, 5]],
    ['start', [3, 4, 5], [1, 2, 3]],
    ['middle', [1, 2, 5], [2, 3, 4, 5]],
  ])('regains the %s that the newer extract cut off', async (_part, newerIds, olderIds) => {
    const lines = await mergeLines(
      [...createNodes(...newerIds), `w1 Tname=new Nn${newerIds.join(',n')}`],
      [...createNodes(...olderIds), `w1 Tname=old Nn${olderIds.join(',n')}`],
    );

    expect(lines).toContain('w1 Tname=new Nn1,n2,n3,n4,n5');
  });

  it('becomes a ring again', async () => {
    const lines = await mergeLines(
      [...createNodes(2, 3), 'w1 T Nn2,n3'],
      [...createNodes(1, 2, 3, 4), 'w1 T Nn1,n2,n3,n4,n1'],
    );

    expect(lines).toContain('w1 T Nn1,n2,n3,n4,n1');
  });

  it('stays split if an edit split it', async () => {
    const newerLines = [...createNodes(1, 2, 3), 'w1 T Nn1,n2', 'w2 Tbicycle=no Nn2,n3'];

    const lines = await mergeLines(newerLines, [...createNodes(1, 2, 3), 'w1 T Nn1,n2,n3']);

    expect(lines).toEqual(newerLines);
  });
});

describe('a route relation', () => {
  const olderLines = ['w1 T Nn1,n2', 'w2 T Nn2,n3', 'r1 Troute=bicycle Mw1@,w2@forward'];

  it('regains the members that the newer extract cut off', async () => {
    const lines = await mergeLines(['w1 T Nn1,n2', 'r1 Troute=bicycle Mw1@'], olderLines);

    expect(lines).toContain('r1 Troute=bicycle Mw1@,w2@forward');
  });

  it('loses a member that an edit removed', async () => {
    const newerLines = ['w1 T Nn1,n2', 'w2 T Nn2,n3', 'r1 Troute=bicycle Mw1@'];

    expect(await mergeLines(newerLines, olderLines)).toEqual(newerLines);
  });
});
