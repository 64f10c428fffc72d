import { Banner, Button } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';

/** Replaces the composer of a closed chat. `reason` is a result of `getClosedReason`. */
export function ClosedBanner({ reason, counterpartName, onUnblock }) {
  const { t } = useLocalization();
  return (
    <>
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        title={t('chat.closed.title')}
        message={t(`chat.closed.${reason}`, { name: counterpartName })}
      />
      {reason === 'blocked' ? (
        <Button variant="soft" label={t('common.blocking.actions.unblock')} onPress={onUnblock} />
      ) : null}
    </>
  );
}
