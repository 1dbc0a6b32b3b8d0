import type { ImportContext } from '../types';

export async function loadSearchIndex(_context: ImportContext): Promise<number> {
  return 0;
}
