import { object } from 'yup';

import { PAYMENT_METHODS } from '../catalog.js';
import { normalizeWalletPhone } from '../normalization.js';
import { createEnumSchema, createNormalizedSchema, idSchema } from './fields.js';

const walletPhoneTest = {
  name: 'walletPhone',
  message: '${path} is not an Egyptian mobile number',
  test: (walletPhone) => !walletPhone || /^01[0125]\d{8}$/.test(walletPhone),
};

export const startPaymentSchema = object({
  bookingId: idSchema.required(),
  method: createEnumSchema(PAYMENT_METHODS).required(),
  walletPhone: createNormalizedSchema(normalizeWalletPhone).when('method', ([method], schema) =>
    method === 'wallet' ? schema.required().test(walletPhoneTest) : schema.nullable().strip(),
  ),
});
