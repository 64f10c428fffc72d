import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Banner } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { offerSchema } from '../../../functions/domain/schemas/offers';
import { useForm } from '../../../hooks/useForm';
import { ActionButton } from '../../shared/ActionButton';
import { AppScreen } from '../../shared/AppScreen';
import { UnsavedChangesGuard } from '../../shared/UnsavedChangesGuard';
import { getInitialOfferValues } from './getInitialOfferValues';
import { InvalidFieldsBanner } from './InvalidFieldsBanner';
import { LessonFields } from './LessonFields';
import { MeetingPointSection } from './MeetingPointSection';
import { PolicySection } from './PolicySection';
import { PriceSection } from './PriceSection';
import { SpotAndDurationSection } from './SpotAndDurationSection';
import { useOfferLimitReason } from './useOfferLimitReason';

/** Edits `offer`, or with `isNew` creates one, which starts as a copy of `offer` if that is set. */
export function OfferForm({ header, provider, offers, offer, isNew }) {
  const navigation = useNavigation();
  const { api, device } = useServices();
  const { t } = useLocalization();
  const [offerId] = useState(() => (isNew ? device.createId() : offer.id));
  const form = useForm({
    schema: offerSchema,
    initialValues: getInitialOfferValues({ provider, offer }),
    async onSubmit(fields) {
      await api.saveOffer(offerId, isNew ? { ...fields, active: true } : fields);
      device.haptics.notifySuccess();
      navigation.goBack();
    },
  });
  const { spotCode } = form.values;
  const limitReason = useOfferLimitReason({ offers, offerId, spotCode });

  const footer = (
    <>
      <InvalidFieldsBanner form={form} />
      <ActionButton
        action={form.submission}
        label={isNew ? t('offers.editor.create') : t('offers.editor.update')}
        disabledReason={isNew ? limitReason : null}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <AppScreen header={header} footer={footer}>
      {isNew ? null : <Banner message={t('offers.editor.bookingsUnchanged')} />}
      <LessonFields form={form} />
      <PriceSection form={form} />
      <PolicySection form={form} />
      <SpotAndDurationSection form={form} isLocked={!isNew} />
      {spotCode ? <MeetingPointSection key={spotCode} form={form} /> : null}
      <UnsavedChangesGuard form={form} />
    </AppScreen>
  );
}
