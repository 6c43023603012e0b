import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { isFiltered, NO_FILTER } from '../../domain/history';
import { useStoreState, useStores } from '../../hooks/useStores';
import { SPACING } from '../../styles/tokens';
import { FailurePlaceholder, Placeholder, SkeletonList } from '../ui';

const WINDOW_HEIGHT_SHARE = 0.58;

/** Says why the list has no rows: loading, failed, no match or no collections. */
export function HistoryPlaceholder() {
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_SHARE;
  return (
    <View style={{ minHeight, paddingTop: SPACING.sm }}>
      <PlaceholderContent />
    </View>
  );
}

function PlaceholderContent() {
  const { t } = useTranslation();
  const { history } = useStores();
  const navigation = useNavigation();
  const { status, filter, isLoadingMore, downloadErrorCode } = useStoreState('history');

  if (status === 'loading' || isLoadingMore) return <SkeletonList rowCount={5} />;
  const errorCode = status === 'failed' ? 'storage_failed' : downloadErrorCode;
  if (errorCode) {
    return (
      <FailurePlaceholder
        title={t('history.failed')}
        errorCode={errorCode}
        onRetry={history.refresh}
      />
    );
  }
  if (isFiltered(filter)) {
    return (
      <Placeholder
        icon="filter-off-outline"
        title={t('history.noMatch')}
        action={{
          variant: 'outlined',
          label: t('history.clearFilters'),
          onPress: () => history.setFilter(NO_FILTER),
        }}
      />
    );
  }
  return (
    <Placeholder
      icon="recycle"
      title={t('history.empty')}
      action={{
        icon: 'qrcode-scan',
        label: t('history.scan'),
        onPress: () => navigation.navigate('Collect'),
      }}
    />
  );
}
