import pg from 'pg';

/** The SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;
/** pg and its pool give these errors no code. */
const LOST_CONNECTION_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;
const LOST_SOCKET_CODES = ['ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
const CONNECTING_SYSCALLS = ['getaddrinfo', 'connect'];

/** Tells whether `error` means that PostgreSQL is stopped, restarting, unreachable or overloaded. */
export function isDatabaseUnavailableError(error: NodeJS.ErrnoException): boolean {
  // Node reports one error for each address of a host name.
  if (error instanceof AggregateError) return error.errors.some(isDatabaseUnavailableError);
  const { code = '', syscall = '', message } = error;
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(code);
  return (
    CONNECTING_SYSCALLS.includes(syscall) ||
    LOST_SOCKET_CODES.includes(code) ||
    LOST_CONNECTION_PATTERN.test(message)
  );
}
