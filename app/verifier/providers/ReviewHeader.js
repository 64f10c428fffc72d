import { Badge, Tick } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { useNow } from '../../../hooks/useNow';
import { BackHeader } from '../../shared/BackHeader';
import { formatWaitingTime } from './formatWaitingTime';

const STATUS_TONES = { none: 'neutral', pending: 'warning', verified: 'success', rejected: 'danger' };

export function ReviewHeader({ provider: { displayName, type, ticked, verificationStatus, reviewRequestedAt } }) {
  const { t, formatDetails } = useLocalization();
  const now = useNow();
  const waitingTime = reviewRequestedAt && formatWaitingTime(t, { reviewRequestedAt, now });

  return (
    <BackHeader
      title={displayName}
      titleAccessory={ticked ? <Tick /> : null}
      subtitle={formatDetails([t(`catalog.providerTypes.${type}`), waitingTime])}
      trailing={
        <Badge
          tone={STATUS_TONES[verificationStatus]}
          label={t(`catalog.verificationStatuses.${verificationStatus}`)}
        />
      }
    />
  );
}
