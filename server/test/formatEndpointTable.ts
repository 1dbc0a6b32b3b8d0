import type { Server } from '../src/http/types';

interface Operation {
  summary: string;
  security?: { bearerToken?: string[]; guestToken?: string[] }[];
}

/** Returns a Markdown table with one row for each operation in the server's OpenAPI document. */
export function formatEndpointTable(server: Server): string {
  const paths = server.swagger().paths as Record<string, Record<string, Operation>>;
  const rows = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(
      ([method, operation]) =>
        `| \`${method.toUpperCase()} ${path}\` | ${describeAccess(operation)} | ${operation.summary} |`,
    ),
  );
  return ['| Call | For | Does |', '| - | - | - |', ...rows].join('\n');
}

function describeAccess({ security }: Operation): string {
  if (!security) return 'Anyone';
  if (security.some(({ guestToken }) => guestToken)) return 'Guests';
  return security[0]?.bearerToken?.includes('moderator') ? 'Moderators' : 'Users';
}
