import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Banner, Sheet, TextLink } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { providerProfileSchema } from '../../../functions/domain/schemas/providers';
import { isProviderTypeLocked } from '../../../functions/domain/verification';
import { useForm } from '../../../hooks/useForm';
import { ProfilePreview } from '../../search/profile/ProfilePreview';
import { ActionButton } from '../../shared/ActionButton';
import { AppScreen } from '../../shared/AppScreen';
import { BackHeader } from '../../shared/BackHeader';
import { UnsavedChangesGuard } from '../../shared/UnsavedChangesGuard';
import { ProfileFields } from './ProfileFields';
import { ProfileImages } from './ProfileImages';

function getProfileValues({ type, displayName, bio, spots, languages, instructorCount }) {
  return { type, displayName, bio, spots, languages, instructorCount };
}

export function ProfileForm({ provider }) {
  const navigation = useNavigation();
  const { api, device } = useServices();
  const { t } = useLocalization();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const form = useForm({
    schema: providerProfileSchema,
    initialValues: getProfileValues(provider),
    async onSubmit(values) {
      await api.updateProviderProfile(values);
      device.haptics.notifySuccess();
      navigation.goBack();
    },
  });

  const previewLink = (
    <TextLink icon="eye-outline" label={t('profileEditor.preview')} onPress={() => setIsPreviewing(true)} />
  );

  return (
    <AppScreen
      header={<BackHeader title={t('profileEditor.title')} trailing={previewLink} />}
      footer={
        <>
          {form.hasSubmittedErrors ? <Banner tone="danger" message={t('profileEditor.hasErrors')} /> : null}
          <ActionButton action={form.submission} label={t('profileEditor.save')} onPress={form.submitForm} />
        </>
      }
    >
      <ProfileImages provider={provider} />
      <ProfileFields form={form} isTypeLocked={isProviderTypeLocked(provider)} />
      <Sheet isVisible={isPreviewing} title={t('profileEditor.previewTitle')} onClose={() => setIsPreviewing(false)}>
        <ProfilePreview provider={{ ...provider, ...form.values }} />
      </Sheet>
      <UnsavedChangesGuard form={form} />
    </AppScreen>
  );
}
