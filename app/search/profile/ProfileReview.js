import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useAuth } from '../../../context/AuthContext';
import { useLocalization } from '../../../context/LocalizationContext';
import { ReportSheet } from '../../reports/ReportSheet';
import { ReviewCard } from './ReviewCard';

/** A review with its report action. Its author can report it only for the provider's reply. */
export const ProfileReview = memo(function ProfileReview({ review, providerName }) {
  const navigation = useNavigation();
  const { uid, role } = useAuth();
  const { t } = useLocalization();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const isOwnContent = uid !== null && review.riderId === uid && !review.reply;

  const reportButton = (
    <IconButton
      icon="flag-outline"
      size={17}
      color="textMuted"
      label={t('profile.reviews.report')}
      onPress={() => (role ? setIsReportOpen(true) : navigation.navigate('Welcome'))}
      style={styles.reportButton}
    />
  );

  return (
    <View style={styles.row}>
      <ReviewCard review={review} providerName={providerName} trailing={isOwnContent ? null : reportButton} />
      {isReportOpen ? (
        <ReportSheet targetType="review" targetId={review.id} onClose={() => setIsReportOpen(false)} />
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
  reportButton: { marginEnd: -SPACING.md },
});
