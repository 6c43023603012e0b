import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';

import { HistoryFilters } from '../components/history/HistoryFilters';
import { HistoryHeader } from '../components/history/HistoryHeader';
import { HistoryList } from '../components/history/HistoryList';
import { isFiltered } from '../domain/history';
import { useStoreField, useStoreState, useStores } from '../hooks/useStores';
import { layout } from '../styles/layout';

export function HistoryScreen() {
  const { history, sync } = useStores();
  const { items, filter } = useStoreState('history');
  const unseenRejectionCount = useStoreField('sync', 'unseenRejectionCount');
  const hasItems = items.length > 0;

  useFocusEffect(useCallback(() => history.subscribe(), [history]));
  useFocusEffect(
    useCallback(() => {
      if (unseenRejectionCount > 0) sync.markRejectionsSeen();
    }, [sync, unseenRejectionCount]),
  );

  return (
    <View style={layout.fill}>
      <HistoryHeader canExport={hasItems} />
      {(hasItems || isFiltered(filter)) && <HistoryFilters />}
      <HistoryList />
    </View>
  );
}
