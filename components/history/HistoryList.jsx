import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';

import { useAppearance } from '../../hooks/useAppearance';
import { useTabBarInset } from '../../hooks/useBottomInset';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useStoreState, useStores } from '../../hooks/useStores';
import { formatError } from '../../localization/format';
import { SPACING } from '../../styles/tokens';
import { Callout } from '../ui';
import { DayHeading } from './DayHeading';
import { HistoryPlaceholder } from './HistoryPlaceholder';
import { HistoryRow } from './HistoryRow';

// By default FlashList holds the visible rows in position, which would hide a new first row.
const VISIBLE_CONTENT_POSITION = { disabled: true };
// By default FlashList fills the first screen two rows at a time, with a layout pass after each.
const FIRST_DRAW = { initialDrawBatchSize: 10 };

export function HistoryList() {
  const { colors } = useAppearance();
  const { history } = useStores();
  const { items, listedWasteType, filter, status, isRefreshing } = useStoreState('history');
  const paddingBottom = useTabBarInset();
  const now = useCurrentTime();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter.from, filter.to, filter.wasteType]);

  function renderItem({ item: { type, key, ...props } }) {
    return type === 'day' ? (
      <DayHeading now={now} {...props} />
    ) : (
      <HistoryRow filteredWasteType={listedWasteType} {...props} />
    );
  }

  if (status === 'loading') {
    return (
      <View style={styles.content}>
        <HistoryPlaceholder />
      </View>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={status === 'ready' ? items : []}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      overrideProps={FIRST_DRAW}
      onEndReached={() => history.loadMore()}
      onEndReachedThreshold={1}
      ListEmptyComponent={HistoryPlaceholder}
      ListFooterComponent={HistoryListFooter}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => history.refresh()}
          colors={[colors.primary]}
          tintColor={colors.primary}
          progressBackgroundColor={colors.card}
        />
      }
      contentContainerStyle={{ ...styles.content, paddingBottom }}
    />
  );
}

function HistoryListFooter() {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { history } = useStores();
  const { items, isLoadingMore, downloadErrorCode } = useStoreState('history');
  if (items.length === 0) return null;
  return (
    <View style={styles.footer}>
      {isLoadingMore && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
      )}
      {!isLoadingMore && downloadErrorCode && (
        <Callout
          title={t('history.incomplete')}
          text={formatError(downloadErrorCode)}
          action={{ label: t('common.retry'), onPress: history.refresh }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md },
  footer: { paddingTop: SPACING.sm },
});
