import { addMinutes } from 'date-fns/addMinutes';

import { createAdjustableClock } from '../../dev/functions/fakes/createAdjustableClock.js';
import { createFakeMediaStore } from '../../dev/functions/fakes/createFakeMediaStore.js';
import { describeMediaStoreContract } from './mediaStoreContract.js';

describe('the fake MediaStore', () => {
  describeMediaStoreContract(() => {
    const clock = createAdjustableClock();
    const mediaStore = createFakeMediaStore(clock);
    return {
      mediaStore,
      downloadFile: (url) => mediaStore.readFile(Object.fromEntries(new URL(url).searchParams)),
      advanceMinutes: (minuteCount) => clock.setNow(addMinutes(clock.getNow(), minuteCount)),
    };
  });
});
