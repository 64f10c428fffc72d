import { use } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useLocalization } from '../context/LocalizationContext';
import { useTheme } from '../context/ThemeContext';
import { AsyncContent } from './AsyncContent';
import { BodyInsetContext } from './Screen';
import { ThemedRefreshControl } from './ThemedRefreshControl';
import { useStatusBarBackdrop } from './useStatusBarBackdrop';

/**
 * A padded, virtualized list of `state.data`, or of `items` derived from it. `header` shows in every state and `footer`
 * once the data is ready. Other props, such as `renderItem`, go to the FlatList, which keys rows by `key` or `id`.
 * `isEdgeToEdge` drops the padding, for a list whose `header` is a HeroHeader. `isCompact` shrinks the error state, for
 * a list below a tall `header`.
 */
export function AsyncList({
  state,
  items = state.data,
  skeleton,
  empty,
  header,
  footer,
  isEdgeToEdge,
  isCompact,
  contentContainerStyle,
  ...listProps
}) {
  const { colors } = useTheme();
  const { t } = useLocalization();
  const { scrollProps, backdrop } = useStatusBarBackdrop(isEdgeToEdge);
  const paddingBottom = use(BodyInsetContext) + SPACING.lg;
  const isReady = state.status === 'ready';
  const hasMore = isReady && state.hasMore;
  const listFooter = (
    <>
      {hasMore ? (
        <ActivityIndicator
          aria-label={t('components.loadingMore')}
          color={colors.primary}
          style={styles.pagingIndicator}
        />
      ) : null}
      {footer}
    </>
  );

  return (
    <>
      <FlatList
        data={isReady ? items : []}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.placeholder}>
            <AsyncContent state={state} skeleton={skeleton} isCompact={isCompact}>
              {() => empty}
            </AsyncContent>
          </View>
        }
        ListFooterComponent={isReady ? listFooter : null}
        refreshControl={<ThemedRefreshControl isRefreshing={state.isRefreshing} onRefresh={state.refresh} />}
        onEndReached={hasMore ? () => state.loadMore() : undefined}
        onEndReachedThreshold={0.5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom },
          isEdgeToEdge && styles.edgeToEdge,
          contentContainerStyle,
        ]}
        {...scrollProps}
        {...listProps}
      />
      {backdrop}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  edgeToEdge: { paddingHorizontal: 0, paddingTop: 0 },
  placeholder: { flexGrow: 1 },
  pagingIndicator: { padding: SPACING.lg },
});
