import { AsyncList, EmptyState, ListSkeleton, SectionHeader, Stack } from '../../components';
import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';
import { AppScreen } from '../shared/AppScreen';
import { BackHeader } from '../shared/BackHeader';
import { CancellationCard } from './CancellationCard';
import { DeleteAccountButton } from './DeleteAccountButton';
import { DeletionConsequences } from './DeletionConsequences';
import { useDeletionPreview } from './useDeletionPreview';

function DeletionWithBookings({ header }) {
  const { role } = useAuth();
  const { t, formatMoney } = useLocalization();
  const { bookingsQuery, cancellations, totalRefundEgp } = useDeletionPreview();
  // A professional's bookings are paged, so their count and total may be incomplete.
  const summary =
    role === 'pro'
      ? t('account.deletion.proSummary')
      : t('account.deletion.riderSummary', { count: cancellations.length, refund: formatMoney(totalRefundEgp) });

  return (
    <AppScreen
      header={header}
      isScrollable={false}
      footer={
        <DeleteAccountButton
          cancellationSummary={cancellations.length > 0 ? summary : null}
          disabledReason={bookingsQuery.status === 'ready' ? null : t('account.deletion.bookingsNotLoaded')}
        />
      }
    >
      <AsyncList
        isCompact
        state={bookingsQuery}
        items={cancellations}
        renderItem={({ item }) => <CancellationCard booking={item.booking} refundEgp={item.refundEgp} />}
        header={
          <Stack gap="md">
            <DeletionConsequences />
            <SectionHeader title={t('account.deletion.bookingsTitle')} />
          </Stack>
        }
        skeleton={<ListSkeleton count={2} />}
        empty={<EmptyState isCompact icon="calendar-clear-outline" message={t('account.deletion.noBookings')} />}
      />
    </AppScreen>
  );
}

export function DeleteAccountScreen() {
  const { role } = useAuth();
  const { t } = useLocalization();
  const header = <BackHeader title={t('account.deletion.title')} />;

  if (role !== 'verifier') return <DeletionWithBookings header={header} />;
  return (
    <AppScreen header={header} footer={<DeleteAccountButton />}>
      <DeletionConsequences />
    </AppScreen>
  );
}
