import { object } from 'yup';

import { PRICE_EGP_RANGE } from '../limits.js';
import { createTypedPriceSchema } from './fields.js';

const priceBoundSchema = createTypedPriceSchema({ min: 0, max: PRICE_EGP_RANGE.max }).nullable().default(null);

/** The typed price range of the search filters. A blank bound becomes null. */
export const priceRangeSchema = object({
  minPriceEgp: priceBoundSchema,
  maxPriceEgp: priceBoundSchema.test({
    name: 'priceOrder',
    message: '${path} (${value}) is below minPriceEgp',
    skipAbsent: true,
    test: (maxPriceEgp, { parent }) => !(maxPriceEgp < parent.minPriceEgp),
  }),
});
