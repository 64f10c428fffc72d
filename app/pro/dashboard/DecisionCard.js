import { StyleSheet } from 'react-native';

import { Button, ButtonRow, Card, DisabledReason, IconTile, ListRow } from '../../../components';
import { MIN_TARGET_SIZE } from '../../../constants/theme';
import { useOfflineReason } from '../../../hooks/useOfflineReason';

/** A question with two answers, each given as Button props. `onPress` makes the heading a link. */
export function DecisionCard({ icon, title, subtitle, onPress, negativeAnswer, positiveAnswer, children }) {
  const offlineReason = useOfflineReason();
  const isDisabled = Boolean(offlineReason || positiveAnswer.isLoading);

  return (
    <Card gap="md">
      <ListRow
        leading={<IconTile icon={icon} tone="warning" />}
        title={title}
        subtitle={subtitle}
        onPress={onPress}
        style={styles.heading}
      />
      {children}
      <DisabledReason reason={offlineReason} />
      <ButtonRow>
        <Button variant="secondary" isCompact disabled={isDisabled} {...negativeAnswer} />
        <Button variant="soft" isCompact disabled={isDisabled} {...positiveAnswer} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: MIN_TARGET_SIZE, paddingVertical: 0 },
});
