import { HttpError } from '../http/httpError';

export function createPointNotFoundError(pointId: string): HttpError {
  return new HttpError(404, {
    code: 'not_found',
    message: 'We could not find this point.',
    details: { pointId },
  });
}

export function createPointRetiredError(pointId: string): HttpError {
  return new HttpError(409, {
    code: 'point_retired',
    message: 'This point is no longer listed.',
    details: { pointId },
  });
}
