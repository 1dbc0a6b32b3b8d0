import { ConnectionError, ResponseError } from '@/lib/api/requestError';

import { computeRetryDelayMs } from './failures';

it('limits the backoff to 5 minutes', () => {
  expect(computeRetryDelayMs(100, new ConnectionError())).toBe(300_000);
});

it('waits for the retryAfterS of a 429', () => {
  const response = { code: 'too_many_requests', message: '', details: { retryAfterS: 900 } };

  expect(computeRetryDelayMs(1, new ResponseError(429, response))).toBe(900_000);
});
