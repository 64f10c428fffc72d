import * as logger from 'firebase-functions/logger';

import { parseSnapshot } from '../domain/snapshots.js';

const PAGE_SIZE = 100;

/** Yields the results of `query` as pages of parsed documents. */
export async function* paginateQuery(query) {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    yield page.docs.map(parseSnapshot);
    if (page.size < PAGE_SIZE) return;
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
}

/**
 * Calls `processDocument` for each result of `query`. A failure is logged and the rest continue; the failed document
 * still matches the query, so the job's next run retries it.
 */
export async function forEachDocument(query, processDocument) {
  let failureCount = 0;
  for await (const documents of paginateQuery(query)) {
    for (const document of documents) {
      try {
        await processDocument(document);
      } catch (error) {
        failureCount += 1;
        logger.error(`processing document "${document.id}" failed`, error);
      }
    }
  }
  return { failureCount };
}
