import { act } from '@testing-library/react-native';

const MOCKED_METHODS = [
  'blockUser',
  'joinWaitlist',
  'leaveWaitlist',
  'markAllNoticesRead',
  'markNoticeRead',
  'markThreadRead',
  'reconnect',
  'registerUser',
  'saveOffer',
  'sendMessage',
  'sendPasswordReset',
  'signIn',
  'signInWithProvider',
  'signOut',
  'signUp',
  'unblockUser',
  'updateProviderProfile',
  'updateUser',
  'uploadMedia',
];

function deliverStub(stub, { params, observer }) {
  const result = typeof stub === 'function' ? stub(params) : stub;
  if (result?.reason) observer.onError(result);
  else if (result !== undefined) observer.onResult({ data: result });
}

/**
 * `queries` and `functions` map a name to its result, to `{ reason, details }` for a failure, or to a function of the
 * parameters that returns either. A query without a result stays loading.
 */
export function createFakeApi({ session, queries = {}, functions = {} }) {
  const queryStubs = { ...queries };
  const subscriptions = new Set();
  let sessionListener;

  return {
    ...Object.fromEntries(MOCKED_METHODS.map((name) => [name, jest.fn(async () => ({}))])),
    socialProviderIds: ['apple.com', 'google.com'],
    subscribeToReachability: jest.fn(() => () => {}),

    subscribeToSession(listener) {
      sessionListener = listener;
      listener(session);
      return () => {};
    },

    subscribe: jest.fn((queryName, params, observer) => {
      const subscription = { queryName, params, observer, loadMore: jest.fn() };
      subscriptions.add(subscription);
      deliverStub(queryStubs[queryName], subscription);
      return { unsubscribe: () => void subscriptions.delete(subscription), loadMore: subscription.loadMore };
    }),

    callFunction: jest.fn(async (name, data) => {
      const result = typeof functions[name] === 'function' ? await functions[name](data) : functions[name];
      if (result?.reason) throw result;
      return result ?? {};
    }),

    emitSession: (nextSession) => sessionListener(nextSession),

    emitQueryResult(queryName, stub) {
      queryStubs[queryName] = stub;
      [...subscriptions]
        .filter((subscription) => subscription.queryName === queryName)
        .forEach((subscription) => deliverStub(stub, subscription));
    },

    /** Reports `data` as a page that has a successor, and returns the subscription's `loadMore` mock. */
    emitFullPage(queryName, data) {
      const { observer, loadMore } = [...subscriptions].findLast(
        (subscription) => subscription.queryName === queryName,
      );
      act(() => observer.onResult({ data, hasMore: true }));
      return loadMore;
    },
  };
}
