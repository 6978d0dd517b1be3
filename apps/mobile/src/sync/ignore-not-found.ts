import { toApiFailure } from './http';

/** For a queued write that has no purpose once its record is deleted. Resolves to undefined on a 404. */
export async function ignoreNotFound<Body>(response: Promise<Body>): Promise<Body | undefined> {
  try {
    return await response;
  } catch (error) {
    if (toApiFailure(error).code === 'not_found') return undefined;
    throw error;
  }
}
