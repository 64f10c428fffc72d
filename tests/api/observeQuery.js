import { waitFor } from '@testing-library/react-native';

/** Subscribes to a query, and records each of its `results` and `errors`. */
export function observeQuery(api, queryName, params) {
  const results = [];
  const errors = [];
  const subscription = api.subscribe(queryName, params, {
    onResult: (result) => results.push(result),
    onError: (error) => errors.push(error),
  });

  return {
    ...subscription,
    results,
    errors,
    waitForResult: (expectedResult) => waitFor(() => expect(results.at(-1)).toMatchObject(expectedResult)),
  };
}
