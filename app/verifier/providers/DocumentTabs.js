import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components';
import { SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';

const STATUS_ICONS = { approved: 'checkmark', rejected: 'close' };

export function DocumentTabs({ documents, selectedId, onSelect }) {
  const { t, formatList } = useLocalization();

  function getTabLabel(document) {
    const kindName = t(`catalog.documentKinds.${document.kind}`);
    const documentsOfKind = documents.filter(({ kind }) => kind === document.kind);
    if (documentsOfKind.length === 1) return kindName;
    return t('verifier.numberedDocument', { document: kindName, number: documentsOfKind.indexOf(document) + 1 });
  }

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.tabs}
    >
      {documents.map((document) => (
        <Chip
          key={document.id}
          role="tab"
          aria-label={formatList([getTabLabel(document), t(`verification.documentStatuses.${document.status}`)])}
          label={getTabLabel(document)}
          icon={STATUS_ICONS[document.status]}
          isSelected={document.id === selectedId}
          onPress={() => onSelect(document.id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  tabs: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
