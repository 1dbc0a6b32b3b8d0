import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { format } from 'prettier';
import { describe, expect, it } from 'vitest';

import { formatEndpointTable } from '../test/formatEndpointTable';
import { createTestServer } from '../test/testServer';

const DOCS_DIRECTORY = path.join(import.meta.dirname, '../../docs');
const TABLE_HEADING = '## Endpoints\n\n';

describe('the documents that `npm run docs:api` generates', async () => {
  const server = await createTestServer({});
  await server.ready();

  it('has the current schemas in openapi.yaml', async () => {
    const document = server.swagger({ yaml: true });

    await expect(document).toMatchFileSnapshot(path.join(DOCS_DIRECTORY, 'openapi.yaml'));
  });

  it('has the current endpoints at the end of api.md', async () => {
    const pagePath = path.join(DOCS_DIRECTORY, 'api.md');
    const [introduction] = (await readFile(pagePath, 'utf8')).split(TABLE_HEADING);

    const page = introduction + TABLE_HEADING + formatEndpointTable(server);

    await expect(await format(page, { parser: 'markdown' })).toMatchFileSnapshot(pagePath);
  });
});
