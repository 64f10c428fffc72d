import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Banner, IconTile, ListCard, ListRow, ProgressBar, Stack, Text } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';

const STEPS = {
  profile: { icon: 'person-outline', routeName: 'ProfileEditor' },
  documents: { icon: 'shield-checkmark-outline', routeName: 'Verification' },
  offer: { icon: 'pricetag-outline', routeName: 'OfferEditor' },
  slots: { icon: 'calendar-outline', routeName: 'Calendar' },
};

const STATUS_TILES = {
  open: { tone: 'info' },
  done: { tone: 'success', icon: 'checkmark' },
  pending: { tone: 'warning', icon: 'hourglass-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
  locked: { tone: 'neutral', icon: 'lock-closed-outline' },
};

export function SetupChecklist({ steps, rejectionReason }) {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const doneCount = steps.filter(({ status }) => status === 'done').length;
  const progressLabel = t('dashboard.setup.progress', { doneCount, stepCount: steps.length });

  return (
    <ListCard>
      <Stack gap="sm" style={styles.heading}>
        <Text role="heading" variant="heading">
          {rejectionReason ? t('verification.statusTitles.rejected') : t('dashboard.setup.title')}
        </Text>
        {rejectionReason ? (
          <Banner tone="danger" title={t('verification.reason')} message={rejectionReason} isUserText />
        ) : null}
        <ProgressBar progress={doneCount / steps.length} label={progressLabel} />
        <Text aria-hidden variant="caption" color="textMuted">
          {progressLabel}
        </Text>
      </Stack>
      {steps.map(({ name, status }) => (
        <ListRow
          key={name}
          leading={<IconTile icon={STEPS[name].icon} size={40} {...STATUS_TILES[status]} />}
          title={t(`dashboard.setup.${name}.title`)}
          subtitle={t(`dashboard.setup.${name}.${status}`)}
          onPress={status === 'locked' ? undefined : () => navigation.navigate(STEPS[name].routeName)}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.md },
});
