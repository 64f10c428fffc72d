import { useEffect, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';

/** Returns `{ url }`, `{ error }`, or `{}` while loading. The URL expires, so each mount requests its own. */
export function useDocumentUrl(documentId) {
  const { api } = useServices();
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    api
      .callFunction('getDocumentUrl', { documentId })
      .catch((error) => ({ error }))
      .then((response) => isCurrent && setResult(response));
    return () => {
      isCurrent = false;
    };
  }, [api, documentId]);

  return result;
}
