import { Header, IconButton } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';

export function CalendarToolbar({ onEditAwayPeriod, onRemoveSlots }) {
  const { t } = useLocalization();
  const actions = (
    <>
      <IconButton
        variant="outline"
        icon="airplane-outline"
        label={t('calendar.away.title')}
        onPress={onEditAwayPeriod}
      />
      <IconButton variant="outline" icon="trash-outline" label={t('calendar.remove.title')} onPress={onRemoveSlots} />
    </>
  );
  return <Header isLarge title={t('common.tabs.calendar')} trailing={actions} />;
}
