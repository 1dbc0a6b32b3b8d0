import type { ImportContext } from '../types';

export async function loadPoints(_context: ImportContext): Promise<number> {
  return 0;
}
