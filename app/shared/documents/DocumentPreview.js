import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState, IconButton, Row, Text } from '../../../components';
import { MIN_TARGET_SIZE, SPACING } from '../../../constants/theme';
import { useLocalization } from '../../../context/LocalizationContext';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { useDocumentUrl } from './useDocumentUrl';

function PreviewAttempt({ document, onLoad, onExpand, onRetry }) {
  const { DocumentViewer } = useServices().device;
  const { colors } = useTheme();
  const { t, formatError } = useLocalization();
  const { url, error: urlError } = useDocumentUrl(document.id);
  const [viewerError, setViewerError] = useState(null);
  const [pageCount, setPageCount] = useState(0);
  const [pageNumber, setPageNumber] = useState(1);

  function handleLoad(loadedDocument) {
    setPageCount(loadedDocument.pageCount);
    onLoad?.();
  }

  if (urlError || viewerError) {
    return (
      <EmptyState
        isCompact
        icon="alert-circle-outline"
        tone="danger"
        title={t('verification.viewer.failed')}
        message={urlError ? formatError(urlError) : t('verification.viewer.unreadable')}
        action={{ variant: 'secondary', icon: 'refresh', label: t('common.retry'), onPress: onRetry }}
      />
    );
  }

  return (
    <>
      <View style={styles.pages}>
        {url ? (
          <DocumentViewer
            url={url}
            mime={document.mime}
            accessibilityLabel={t(`catalog.documentKinds.${document.kind}`)}
            onLoad={handleLoad}
            onPageChange={setPageNumber}
            onError={setViewerError}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
        {pageCount === 0 ? <ActivityIndicator aria-label={t('components.loading')} color={colors.primary} /> : null}
      </View>
      <Row justify="between" style={styles.toolbar}>
        <Text variant="caption" color="textMuted">
          {pageCount > 1 ? t('verification.viewer.page', { pageNumber, pageCount }) : t('verification.viewer.zoomHint')}
        </Text>
        {onExpand ? (
          <IconButton icon="expand-outline" size={20} label={t('verification.viewer.fullScreen')} onPress={onExpand} />
        ) : null}
      </Row>
    </>
  );
}

/** A zoomable photo or PDF, sized by `style`. Another `document` or a retry starts over with a new URL. */
export function DocumentPreview({ document, onLoad, onExpand, style }) {
  const { colors } = useTheme();
  const [retryCount, setRetryCount] = useState(0);

  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}>
      <PreviewAttempt
        key={`${document.id}_${retryCount}`}
        document={document}
        onLoad={onLoad}
        onExpand={onExpand}
        onRetry={() => setRetryCount(retryCount + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden' },
  pages: { flexGrow: 1, justifyContent: 'center' },
  toolbar: { minHeight: MIN_TARGET_SIZE, paddingStart: SPACING.lg, paddingEnd: SPACING.xs },
});
