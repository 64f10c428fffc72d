import { useState } from 'react';

import { Banner, Icon, ListCard, ListRow, SwitchRow, Tick } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { RemoveTickSheet } from './RemoveTickSheet';

/** `tick` is the `useTick` state of `provider`. */
export function TickCard({ provider, tick }) {
  const { t, formatError } = useLocalization();
  const [isRemoving, setIsRemoving] = useState(false);
  const { grant } = tick;
  const hint = tick.isRequested ? t('verifier.tick.deferredHint') : t('verifier.tick.grantHint');

  function changeTick(isOn) {
    if (tick.isDeferred) tick.setIsRequested(isOn);
    else if (isOn) grant.run();
    else setIsRemoving(true);
  }

  if (tick.refusalReason) {
    return (
      <ListCard>
        <ListRow
          leading={<Icon name="lock-closed-outline" size={24} color="textMuted" />}
          title={t('verifier.tick.grant')}
          subtitle={formatError({ reason: tick.refusalReason })}
        />
      </ListCard>
    );
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          leading={<Tick size={24} />}
          title={provider.ticked ? t('verifier.tick.granted') : t('verifier.tick.grant')}
          subtitle={grant.disabledReason ?? (provider.ticked ? t('verifier.tick.grantedHint') : hint)}
          value={provider.ticked || tick.isRequested || grant.isRunning}
          disabled={grant.isRunning || Boolean(grant.disabledReason)}
          onChange={changeTick}
        />
      </ListCard>
      {grant.errorMessage ? <Banner tone="danger" message={grant.errorMessage} /> : null}
      {isRemoving ? <RemoveTickSheet provider={provider} onClose={() => setIsRemoving(false)} /> : null}
    </>
  );
}
