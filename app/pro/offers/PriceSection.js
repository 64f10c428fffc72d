import { PricePanel, TextField } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { getPriceSplit } from '../../../functions/domain/pricing';
import { offerSchema } from '../../../functions/domain/schemas/offers';
import { FormSection } from './FormSection';

const priceSchema = offerSchema.fields.priceEgp;

export function PriceSection({ form }) {
  const { t } = useLocalization();
  const priceText = form.values.priceEgp;
  // An invalid price shows as 0, so that the panel does not appear and disappear during typing.
  const price = { priceEgp: priceSchema.isValidSync(priceText) ? priceSchema.cast(priceText) : 0, riders: 1 };

  return (
    <FormSection title={t('offers.editor.price')} hint={t('offers.editor.priceHint')}>
      <TextField
        isLtr
        label={t('offers.fields.priceEgp')}
        inputMode="numeric"
        returnKeyType="done"
        {...form.getTextFieldProps('priceEgp')}
      />
      <PricePanel {...price} {...getPriceSplit(price)} />
    </FormSection>
  );
}
