import { Chip, Header, IconButton } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';

export function CalendarToolbar({ provider, onEditAwayPeriod, onRemoveSlots }) {
  const { t } = useLocalization();
  const actions = (
    <>
      <Chip
        icon="airplane-outline"
        label={t('calendar.legend.away')}
        aria-label={t('calendar.away.title')}
        isSelected={Boolean(provider.awayUntil)}
        onPress={onEditAwayPeriod}
      />
      <IconButton icon="trash-outline" label={t('calendar.remove.title')} onPress={onRemoveSlots} />
    </>
  );
  return <Header isLarge title={t('common.tabs.calendar')} trailing={actions} />;
}
