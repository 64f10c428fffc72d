import { ServiceError } from '../../../services/ServiceError';

const UPLOAD_TIMEOUT_MS = 60_000;

export async function uploadFile({ url, headers, file, onProgress }) {
  const body = await (await fetch(file.uri)).blob();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const rejectAsOffline = ({ type }) => reject(new ServiceError('offline', `upload of "${file.name}": ${type}`));
    request.open('POST', url);
    request.timeout = UPLOAD_TIMEOUT_MS;
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = rejectAsOffline;
    request.ontimeout = rejectAsOffline;
    request.send(body);
  });
}
