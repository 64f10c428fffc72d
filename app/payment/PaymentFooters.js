import { Banner, Button } from '../../components';
import { useLocalization } from '../../context/LocalizationContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { ActionButton } from '../shared/ActionButton';
import { FooterNote } from '../shared/FooterNote';

export function PayFooter({ form: { submission, submitForm }, depositEgp, isDeclined }) {
  const { t, formatMoney } = useLocalization();
  return (
    <>
      {isDeclined && !submission.error ? (
        <Banner tone="danger" title={t('payment.declined.title')} message={t('payment.declined.message')} />
      ) : (
        <FooterNote icon="lock-closed" text={t('payment.cardSafety')} />
      )}
      <ActionButton
        action={submission}
        label={t('payment.pay', { amount: formatMoney(depositEgp) })}
        onPress={submitForm}
      />
    </>
  );
}

export function WaitingFooter({ checkoutUrl, onChangeMethod }) {
  const { device } = useServices();
  const { t } = useLocalization();
  const reopening = useAction(() => device.openBrowser(checkoutUrl));
  return (
    <>
      {checkoutUrl ? <ActionButton action={reopening} label={t('payment.waiting.reopen')} /> : null}
      <Button variant="secondary" label={t('payment.waiting.changeMethod')} onPress={onChangeMethod} />
    </>
  );
}
