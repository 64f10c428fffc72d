import { getFunctions } from 'firebase/functions';

import { createAuthApi } from './createAuthApi';
import { createConnection } from './createConnection';
import { createFunctionCaller } from './createFunctionCaller';
import { createInboxApi } from './createInboxApi';
import { createMediaUploader } from './createMediaUploader';
import { createQuerySubscriber } from './createQuerySubscriber';
import { createWriteApi } from './createWriteApi';

/** Returns the app's whole backend interface. Its methods reject with a ServiceError. */
export function createApi({ firebase: { app, auth, db }, functionsUrl, socialSignIn, uploadFile }) {
  const connection = createConnection(db);
  const callFunction = createFunctionCaller({ functions: getFunctions(app), functionsUrl, connection });

  return {
    reconnect: connection.reconnect,
    subscribeToReachability: connection.subscribeToReachability,
    subscribe: createQuerySubscriber({ db, connection }),
    callFunction,
    uploadMedia: createMediaUploader({ auth, functionsUrl, uploadFile, connection }),
    ...createAuthApi({ auth, socialSignIn, callFunction, connection }),
    ...createWriteApi({ auth, db, connection }),
    ...createInboxApi({ auth, db, connection }),
  };
}
