import { z } from 'zod';

export const MAX_FILE_SIZE_BYTES = 16 * 2 ** 20;

/** Downloads one GBFS file, and returns its `data` as parsed by `dataSchema`. */
export async function fetchFeedFile<Data>(
  url: string,
  dataSchema: z.ZodType<Data>,
  signal: AbortSignal,
): Promise<Data> {
  const response = await fetch(url, { signal });
  const text = await readBodyText(response);
  if (!response.ok) throw new Error(`${redactUrl(url)} returned status ${response.status}`);
  return z.object({ data: dataSchema }).parse(JSON.parse(text)).data;
}

/** Removes the query, where some operators put an API key. */
export function redactUrl(url: string): string {
  const { origin, pathname } = new URL(url);
  return origin + pathname;
}

/** Counts the decompressed bytes, since Content-Length may be absent or describe compressed data. */
async function readBodyText({ body, url }: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of (body as AsyncIterable<Uint8Array> | null) ?? []) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_FILE_SIZE_BYTES) {
      throw new Error(`${redactUrl(url)} is larger than ${MAX_FILE_SIZE_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  // Unlike Buffer's toString, TextDecoder removes a byte order mark.
  return new TextDecoder().decode(Buffer.concat(chunks));
}
