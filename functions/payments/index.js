import { bookingIdSchema } from '../domain/schemas/bookings.js';
import { startPaymentSchema } from '../domain/schemas/payments.js';
import { confirmPayment } from './confirmPayment.js';
import { reconcilePayments } from './reconcilePayments.js';
import { startPayment } from './startPayment.js';

export function definePaymentFunctions({ defineCallable, defineJob }) {
  return {
    startPayment: defineCallable(['rider'], startPaymentSchema, startPayment),
    confirmPayment: defineCallable(['rider'], bookingIdSchema, confirmPayment),
    reconcilePayments: defineJob('every 5 minutes', reconcilePayments),
  };
}
