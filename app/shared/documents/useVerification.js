import { DOCUMENT_KINDS } from '../../../functions/domain/catalog';
import { combineQueries } from '../../../hooks/combineQueries';
import { useQuery } from '../../../hooks/useQuery';

function compareDocuments(first, second) {
  const kindOrder = DOCUMENT_KINDS.indexOf(first.kind) - DOCUMENT_KINDS.indexOf(second.kind);
  return kindOrder || first.uploadedAt - second.uploadedAt;
}

/** The query state of `{ provider, documents }`, with the documents ordered by kind and then oldest first. */
export function useVerification(providerId) {
  const provider = useQuery('getProvider', { providerId });
  const documents = useQuery('listDocuments', { providerId });
  const sortedDocuments = documents.data && [...documents.data].sort(compareDocuments);
  return combineQueries({ provider, documents: { ...documents, data: sortedDocuments } });
}
