import { onCall } from 'firebase-functions/https';

import { FUNCTIONS_REGION } from '../../functions/domain/catalog.js';
import { createDefiners } from '../../functions/runtime/createDefiners.js';
import { seedDemoData } from '../seed/seedDemoData.js';
import { renderCheckoutPage } from './renderCheckoutPage.js';
import { runJobs } from './runJobs.js';

/** Shows one payment, or without `paymentRef` every pending one, which is where a wallet request is approved. */
function serveFakeCheckout({ paymentGateway }, request, response) {
  const { paymentRef } = request.query;
  if (request.method === 'POST') paymentGateway.settlePayment(paymentRef, request.body.status);
  const isShown = (payment) => (paymentRef ? payment.paymentRef === paymentRef : payment.status === 'pending');
  response.send(renderCheckoutPage(paymentGateway.listPayments().filter(isShown)));
}

function serveFakeMedia({ mediaStore }, request, response) {
  const file = mediaStore.readFile(request.query);
  if (file) response.type(file.mime).send(Buffer.from(file.bytes));
  else response.sendStatus(404);
}

export function createDevEndpoints(dependencies, functions) {
  const { clock, faultInjector, mediaStore, paymentGateway, pushService } = dependencies;
  const { defineEndpoint } = createDefiners(dependencies);

  function defineJsonEndpoint(handleBody) {
    return defineEndpoint(async (_, request, response) => response.json((await handleBody(request.body)) ?? {}), {
      timeoutSeconds: 300,
    });
  }

  return {
    // The benchmarks' reference for the overhead of a callable.
    runNoOp: onCall({ region: FUNCTIONS_REGION }, () => ({})),
    serveFakeCheckout: defineEndpoint(serveFakeCheckout),
    serveFakeMedia: defineEndpoint(serveFakeMedia),
    seedDemoData: defineJsonEndpoint(() => seedDemoData(dependencies)),
    runScheduledJobs: defineJsonEndpoint(() => runJobs(functions)),
    setClock: defineJsonEndpoint(({ now }) => clock.setNow(now)),
    setFakeFault: defineJsonEndpoint(faultInjector.setFault),
    settleFakePayment: defineJsonEndpoint(({ paymentRef, status }) => paymentGateway.settlePayment(paymentRef, status)),
    getFakeState: defineJsonEndpoint(() => ({
      payments: paymentGateway.listPayments(),
      refunds: paymentGateway.listRefunds(),
      pushes: pushService.listPushes(),
      mediaKeys: mediaStore.listKeys(),
    })),
  };
}
