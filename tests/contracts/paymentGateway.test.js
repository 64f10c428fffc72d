import { createAdjustableClock } from '../../dev/functions/fakes/createAdjustableClock.js';
import { createFakePaymentGateway } from '../../dev/functions/fakes/createFakePaymentGateway.js';
import { describePaymentGatewayContract } from './paymentGatewayContract.js';

describe('the fake PaymentGateway', () => {
  describePaymentGatewayContract(() => {
    const paymentGateway = createFakePaymentGateway(createAdjustableClock());
    return { paymentGateway, settlePayment: paymentGateway.settlePayment };
  });
});
