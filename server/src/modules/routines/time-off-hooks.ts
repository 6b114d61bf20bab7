import { ApiError } from '../../common/api-error';
import type { EntityHooks } from '../sync/write-context';

export const timeOffHooks: EntityHooks<'timeOff'> = {
  /** A past `startDate` is accepted, because the range can have waited in an offline queue. */
  prepareEntity(_context, timeOff) {
    const { startDate, endDate } = timeOff;
    if (endDate >= startDate) return timeOff;
    throw new ApiError('invalid_request', `endDate must not precede startDate ${startDate}, received ${endDate}`);
  },
};
