import { Banner } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';

/** The form paths of each field that can hold an invalid value, in screen order. */
const FIELD_PATHS = {
  title: ['title'],
  description: ['description'],
  languages: ['languages'],
  priceEgp: ['priceEgp'],
  spotCode: ['spotCode'],
  meetingPoint: ['meetingPoint.lat', 'meetingPoint.note'],
};

/** Names the invalid fields after a submission, because most of the form is scrolled out of view. */
export function InvalidFieldsBanner({ form }) {
  const { t, formatList } = useLocalization();
  if (!form.hasSubmittedErrors) return null;

  const labels = Object.entries(FIELD_PATHS)
    .filter(([, paths]) => paths.some(form.getFieldError))
    .map(([name]) => t(`offers.fields.${name}`));
  return <Banner tone="danger" message={t('offers.editor.invalidFields', { fields: formatList(labels) })} />;
}
