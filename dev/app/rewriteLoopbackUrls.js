import { getFunctionsUrl } from '../emulators';

/** The fakes return checkout and media URLs on the loopback host. Returns an `api` that points them at `host`. */
export function rewriteLoopbackUrls(api, host) {
  function rewriteValue(value) {
    if (typeof value === 'string') return value.replace(getFunctionsUrl(), getFunctionsUrl(host));
    if (Array.isArray(value)) return value.map(rewriteValue);
    if (value?.constructor !== Object) return value;
    return Object.fromEntries(Object.entries(value).map(([name, field]) => [name, rewriteValue(field)]));
  }

  return {
    ...api,
    callFunction: (name, data) => api.callFunction(name, data).then(rewriteValue),
    uploadMedia: (upload) => api.uploadMedia(upload).then(rewriteValue),
    subscribe: (queryName, params, { onResult, onError }) =>
      api.subscribe(queryName, params, { onResult: (result) => onResult(rewriteValue(result)), onError }),
  };
}
