import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components';
import { SPACING } from '../../constants/theme';
import { useAuth } from '../../context/AuthContext';
import { useLocalization } from '../../context/LocalizationContext';

const REPLY_NAMES_BY_ROLE = {
  rider: ['onMyWay', 'askWind', 'runningLate', 'askWhatToBring', 'thanks'],
  pro: ['seeYou', 'goodWind', 'atMeetingPoint', 'askWeight', 'runningLate'],
};

export function QuickReplies({ disabled, onSelect }) {
  const { role } = useAuth();
  const { t } = useLocalization();
  const replies = REPLY_NAMES_BY_ROLE[role].map((name) => t(`chat.quickReplies.${name}`));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {replies.map((reply) => (
        <Chip key={reply} label={reply} disabled={disabled} onPress={() => onSelect(reply)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginTop: -SPACING.xs },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
