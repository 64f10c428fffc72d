const DOWNLOAD_TIMEOUT_MS = 90_000;
// A multiple of 3, so that only the last chunk's Base64 has padding.
const CHUNK_BYTES = 3 * 4096;

function encodeBase64(bytes) {
  const chunks = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    chunks.push(btoa(String.fromCharCode.apply(null, bytes.subarray(offset, offset + CHUNK_BYTES))));
  }
  return chunks.join('');
}

/** Downloads into memory. `no-store` keeps the response out of the platform's HTTP cache on disk. */
export async function downloadAsBase64(url) {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    const response = await fetch(url, { headers: { 'Cache-Control': 'no-store' }, signal: controller.signal });
    if (!response.ok) throw new Error(`download failed with HTTP status ${response.status}`);
    return encodeBase64(new Uint8Array(await response.arrayBuffer()));
  } finally {
    clearTimeout(timeoutId);
  }
}
