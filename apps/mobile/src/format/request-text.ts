import type { ApiError } from '../api/api-error';

const TOO_MANY_REQUESTS_STATUS = 429;

/** One sentence that names why a request failed. */
export function describeRequestFailure(error: ApiError, isOnline: boolean): string {
  if (!isOnline) return "You're offline.";
  switch (error.failure) {
    case 'timeout':
      return 'Catkin took too long to answer.';
    case 'network':
      return "Couldn't reach Catkin.";
    case 'invalidResponse':
      return "Catkin's answer couldn't be read.";
    case 'refused':
      return error.status === TOO_MANY_REQUESTS_STATUS
        ? 'Catkin is getting too many requests right now.'
        : "Catkin's service is having trouble.";
  }
}
