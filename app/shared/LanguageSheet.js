import { OptionSheet } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { usePreferences } from '../../context/StoresContext';
import { LANGUAGE_ENDONYMS } from '../../functions/domain/catalog';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_ENDONYMS).map(([value, label]) => ({ value, label }));

export function LanguageSheet({ isVisible, onClose }) {
  const { t, locale } = useLocalization();
  const { setPreferences } = usePreferences();

  return (
    <OptionSheet
      isVisible={isVisible}
      title={t('account.language')}
      options={LANGUAGE_OPTIONS}
      value={locale}
      onSelect={(selectedLocale) => setPreferences({ locale: selectedLocale })}
      onClose={onClose}
    />
  );
}
