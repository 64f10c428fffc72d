import { File } from 'expo-file-system';

import { ServiceError } from '../ServiceError';

const STALL_TIMEOUT_MS = 45_000;

/** POSTs `file` as the raw body. Each progress event restarts the timeout, so a slow upload may take any time. */
export async function uploadFile({ url, headers, file, onProgress }) {
  const controller = new AbortController();
  const startTimeout = () => setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  let timeoutId = startTimeout();

  function handleProgress({ bytesSent }) {
    clearTimeout(timeoutId);
    timeoutId = startTimeout();
    onProgress?.(bytesSent / file.size);
  }

  try {
    const { status, body } = await new File(file.uri).upload(url, {
      headers,
      // The default background session on iOS waits for connectivity instead of failing.
      sessionType: 'foreground',
      signal: controller.signal,
      onProgress: handleProgress,
    });
    return { status, body };
  } catch (error) {
    throw new ServiceError('offline', `upload of file "${file.name}" failed: ${error.message}`);
  } finally {
    clearTimeout(timeoutId);
  }
}
