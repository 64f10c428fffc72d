import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useAction } from './useAction';

/** Any other failure is a refusal of the file, which a retry would only repeat. */
const RETRYABLE_REASONS = ['offline', 'unknown', 'upload_failed'];

/**
 * The `useAction` state of `run(file)`, which uploads a picked file as `kind`. It adds `progress`, from 0 to 1, and
 * `retry`, which is set after a failure that sending the same file again can resolve.
 */
export function useMediaUpload(kind) {
  const { api } = useServices();
  const [lastFile, setLastFile] = useState(null);
  const [progress, setProgress] = useState(0);

  const upload = useAction((file) => {
    setLastFile(file);
    setProgress(0);
    return api.uploadMedia({ kind, file, onProgress: setProgress });
  });

  const retry = RETRYABLE_REASONS.includes(upload.error?.reason) ? () => upload.run(lastFile) : null;
  return { ...upload, progress, retry };
}
