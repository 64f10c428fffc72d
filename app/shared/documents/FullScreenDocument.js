import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { DirectionView, Header, IconButton, Screen } from '../../../components';
import { useLocalization } from '../../../context/LocalizationContext';
import { DocumentPreview } from './DocumentPreview';

export function FullScreenDocument({ document, onClose }) {
  const { t, formatDateWithYear } = useLocalization();
  const title = t(`catalog.documentKinds.${document.kind}`);
  const header = (
    <Header
      title={title}
      subtitle={t('verification.uploadedOn', { date: formatDateWithYear(document.uploadedAt) })}
      trailing={<IconButton variant="outline" icon="close" label={t('common.close')} onPress={onClose} />}
    />
  );

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        <DirectionView>
          <Screen header={header} isScrollable={false} background="surfaceMuted">
            <SafeAreaView edges={['bottom']} style={styles.fill}>
              <DocumentPreview document={document} style={styles.fill} />
            </SafeAreaView>
          </Screen>
        </DirectionView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
