import { useAuth } from '../../../context/AuthContext';
import { useLocalization } from '../../../context/LocalizationContext';
import { getCoastTime } from '../../../functions/domain/coastTime';
import { getFirstName } from '../../../functions/domain/normalization';
import { useNow } from '../../../hooks/useNow';

function getDayPeriod(time) {
  if (time < '05:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function useGreeting() {
  const { user } = useAuth();
  const { t } = useLocalization();
  const dayPeriod = getDayPeriod(getCoastTime(useNow()));

  return user
    ? t(`search.home.namedGreetings.${dayPeriod}`, { name: getFirstName(user.name) })
    : t(`search.home.greetings.${dayPeriod}`);
}
