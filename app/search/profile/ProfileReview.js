import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useAuth } from '../../../context/AuthContext';
import { ReportSheet } from '../../reports/ReportSheet';
import { ReviewCard } from './ReviewCard';

/** A review with its report action. Its author can report it only for the provider's reply. */
export const ProfileReview = memo(function ProfileReview({ review, providerName }) {
  const navigation = useNavigation();
  const { uid, role } = useAuth();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const isOwnContent = uid !== null && review.riderId === uid && !review.reply;

  const startReport = () => (role ? setIsReportOpen(true) : navigation.navigate('Welcome'));

  return (
    <View style={styles.row}>
      <ReviewCard review={review} providerName={providerName} onReport={isOwnContent ? null : startReport} />
      {isReportOpen ? (
        <ReportSheet targetType="review" targetId={review.id} onClose={() => setIsReportOpen(false)} />
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
});
