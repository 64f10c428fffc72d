import { collection, doc, endAt, limit, onSnapshot, query, startAfter } from 'firebase/firestore';

import { parseSnapshot } from '../../functions/domain/snapshots';
import { convertFirebaseError } from './convertFirebaseError';
import { FIRST_SNAPSHOT_TIMEOUT_MS } from './createConnection';
import { QUERIES } from './queries';

/**
 * Returns `subscribe(queryName, params, { onResult, onError })`, which listens to one of `QUERIES` and returns
 * `{ unsubscribe, loadMore }`. A result is `{ data, hasMore }`.
 */
export function createQuerySubscriber({ db, connection }) {
  function listenToServer(target, onServerSnapshot, onError) {
    const timer = setTimeout(connection.reconnect, FIRST_SNAPSHOT_TIMEOUT_MS);
    const unsubscribe = onSnapshot(
      target,
      { includeMetadataChanges: true },
      {
        next(snapshot) {
          // Offline, Firestore reports an empty `fromCache` snapshot instead of an error.
          if (snapshot.metadata.fromCache) return;
          clearTimeout(timer);
          onServerSnapshot(snapshot);
        },
        error(error) {
          clearTimeout(timer);
          onError(convertFirebaseError(error));
        },
      },
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  /** Keeps one listener per page, so every loaded page stays live and loading one does not read them all again. */
  function subscribeToPages(baseQuery, pageSize, { onResult, onError }) {
    const pages = [];
    const isLastPageFull = () => pages.at(-1).snapshots?.length === pageSize;

    function listenToPage(page, endConstraint) {
      page.unsubscribe = listenToServer(
        query(page.query, endConstraint),
        ({ docs }) => {
          page.snapshots = docs;
          page.documents = docs.map(parseSnapshot);
          if (!pages.at(-1).snapshots) return;
          // A document whose sort key changes is in two pages until both listeners have reported.
          const documentsById = new Map(pages.flatMap(({ documents }) => documents).map((item) => [item.id, item]));
          onResult({ data: [...documentsById.values()], hasMore: isLastPageFull() });
        },
        onError,
      );
    }

    function addPage(pageQuery) {
      pages.push({ query: pageQuery });
      listenToPage(pages.at(-1), limit(pageSize));
    }

    function loadMore() {
      if (!isLastPageFull()) return;
      const lastPage = pages.at(-1);
      const cursor = lastPage.snapshots.at(-1);
      // Ending the page at the cursor keeps a later insertion from pushing a document out between two pages.
      lastPage.unsubscribe();
      listenToPage(lastPage, endAt(cursor));
      addPage(query(baseQuery, startAfter(cursor)));
    }

    addPage(baseQuery);
    return { loadMore, unsubscribe: () => pages.forEach((page) => page.unsubscribe()) };
  }

  return function subscribe(queryName, params, { onResult, onError }) {
    const { collectionName, documentId, constraints = [], pageSize } = QUERIES[queryName](params);
    if (documentId) {
      // An id from a deep link may contain '/', which Firestore would treat as a path.
      const reference = doc(db, collectionName, encodeURIComponent(documentId));
      return {
        unsubscribe: listenToServer(reference, (snapshot) => onResult({ data: parseSnapshot(snapshot) }), onError),
      };
    }

    const baseQuery = query(collection(db, collectionName), ...constraints);
    if (pageSize) return subscribeToPages(baseQuery, pageSize, { onResult, onError });
    return {
      unsubscribe: listenToServer(baseQuery, ({ docs }) => onResult({ data: docs.map(parseSnapshot) }), onError),
    };
  };
}
