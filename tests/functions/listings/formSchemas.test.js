import { offerSchema } from '../../../functions/domain/schemas/offers.js';
import { providerProfileSchema } from '../../../functions/domain/schemas/providers.js';
import { getValidationIssues } from '../../../functions/domain/schemas/validationIssues.js';
import { buildOffer, buildProvider } from '../../support/builders.js';

function getIssues(schema, values) {
  return schema.validate(values, { abortEarly: false }).then(() => [], getValidationIssues);
}

test.each(['٣٠٠٠', '3,000', '3.000', '3 000'])('offerSchema reads the typed price %s as 3000', (priceEgp) => {
  expect(offerSchema.validateSync(buildOffer({ priceEgp })).priceEgp).toBe(3000);
});

test.each([
  { path: 'priceEgp', value: '30.5', code: 'wholePounds' },
  { path: 'priceEgp', value: '200,001', code: 'maxValue' },
  { path: 'title', value: '  ', code: 'required' },
  { path: 'languages', value: [], code: 'minItems' },
  { path: 'meetingPoint', value: null, code: 'required' },
])('offerSchema refuses $path $value as $code', async ({ path, value, code }) => {
  const [issue] = await getIssues(offerSchema, buildOffer({ [path]: value }));

  expect(issue).toMatchObject({ path, code });
});

test('providerProfileSchema accepts an empty bio', async () => {
  expect(await getIssues(providerProfileSchema, buildProvider({ bio: '' }))).toEqual([]);
});

test('providerProfileSchema names the limit of 50 instructors', async () => {
  const issues = await getIssues(providerProfileSchema, buildProvider({ instructorCount: '51' }));

  expect(issues).toEqual([{ path: 'instructorCount', code: 'maxValue', limit: 50 }]);
});
