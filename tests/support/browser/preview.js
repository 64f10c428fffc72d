// Drives the browser preview through the `bahari` global of the dev entry.

/** Opens the app and returns an array that collects its console errors. */
export async function openPreview(page) {
  const consoleErrors = [];
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  page.on('pageerror', (error) => consoleErrors.push(error.message));

  // Keeps Metro from reloading the page when a file changes.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  const hasNotch = page.viewportSize().height > 700;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20 },
  });

  await page.goto('/');
  await page.waitForFunction(() => globalThis.bahari?.navigationRef.isReady());
  return consoleErrors;
}

export async function signIn(page, credentials) {
  await page.evaluate((input) => globalThis.bahari.services.api.signIn(input), credentials);
  await page.waitForFunction(() => globalThis.bahari.navigationRef.current?.getCurrentRoute()?.name !== 'Welcome');
}

export async function navigateTo(page, route) {
  await page.evaluate(([name, params]) => globalThis.bahari.navigationRef.navigate(name, params), route);
}

/**
 * Replaces the results of named queries and callables. A replacement is 'pending' (no answer), `{ reason, details }`
 * (a failure), or the data.
 */
export async function stubApi(page, { queries = {}, functions = {} }) {
  await page.evaluate(
    (stubs) => {
      const { api } = globalThis.bahari.services;
      const { subscribe, callFunction } = api;

      api.subscribe = (name, params, observer) => {
        if (!(name in stubs.queries)) return subscribe(name, params, observer);
        const stub = stubs.queries[name];
        if (stub?.reason) observer.onError(stub);
        else if (stub !== 'pending') observer.onResult({ data: stub });
        return { unsubscribe() {} };
      };

      api.callFunction = (name, data) => {
        if (!(name in stubs.functions)) return callFunction(name, data);
        const stub = stubs.functions[name];
        if (stub === 'pending') return new Promise(() => {});
        return stub.reason ? Promise.reject(stub) : Promise.resolve(stub);
      };
    },
    { queries, functions },
  );
}

/** Reports the network status to the app only, so that the browser logs no failed requests. */
export async function reportOffline(page) {
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { value: false });
    window.dispatchEvent(new Event('offline'));
  });
}
