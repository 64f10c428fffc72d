import { GrpcStatus } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION } from '../domain/catalog.js';
import { COAST_TIME_ZONE } from '../domain/coastTime.js';
import { parseSnapshot } from '../domain/snapshots.js';
import { authorizeCaller } from './authorizeCaller.js';
import { parseInput } from './parseInput.js';
import { RefusalError } from './RefusalError.js';

const region = FUNCTIONS_REGION;

/** Returns the factories that turn an operation `(dependencies, ...)` into a Cloud Function. */
export function createDefiners(dependencies) {
  return {
    defineCallable(roles, schema, runOperation, options) {
      return onCall({ region, ...options }, async (request) => {
        const caller = await authorizeCaller(dependencies, request.auth, roles);
        const input = parseInput(schema, request.data);
        try {
          return (await runOperation(dependencies, input, caller)) ?? {};
        } catch (error) {
          if (error.code !== GrpcStatus.ABORTED) throw error;
          throw new RefusalError('retry_later', `transaction retries are exhausted: ${error.message}`);
        }
      });
    },

    defineEndpoint(handleRequest, options) {
      return onRequest({ region, cors: true, ...options }, (request, response) =>
        handleRequest(dependencies, request, response),
      );
    },

    defineJob(schedule, runJob) {
      return onSchedule({ region, schedule, timeZone: COAST_TIME_ZONE, timeoutSeconds: 540 }, () =>
        runJob(dependencies),
      );
    },

    defineCreateTrigger(document, handleCreation) {
      return onDocumentCreated({ region, document, retry: true }, (event) =>
        handleCreation(dependencies, parseSnapshot(event.data)),
      );
    },

    defineWriteTrigger(document, handleChange, options) {
      return onDocumentWritten({ region, document, retry: true, ...options }, ({ data }) =>
        handleChange(dependencies, { before: parseSnapshot(data.before), after: parseSnapshot(data.after) }),
      );
    },
  };
}
