import { useTranslation } from 'react-i18next';

import { RecentCollectionWarning } from '../components/recycler/RecentCollectionWarning';
import { RecyclerPanel } from '../components/recycler/RecyclerPanel';
import { ActionButton, GradientHeader, HeaderBar, ScreenLayout } from '../components/ui';
import { isRefused } from '../domain/lookup';
import { useStoreState, useStores } from '../hooks/useStores';

export function RecyclerScreen({ navigation }) {
  const { t } = useTranslation();
  const { draft } = useStores();
  const lookup = useStoreState('lookup');
  const canStart = !isRefused(lookup.status);

  function startCollection() {
    draft.startDraft(lookup.recyclerId);
    navigation.replace('Entry');
  }

  return (
    <ScreenLayout
      isOverlapping
      header={
        <GradientHeader isOverlapped>
          <HeaderBar title={t('recycler.title')} />
        </GradientHeader>
      }
      footer={
        <>
          {canStart && <ActionButton label={t('recycler.start')} onPress={startCollection} />}
          <ActionButton
            variant={canStart ? 'outlined' : 'filled'}
            label={t('recycler.rescan')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <RecyclerPanel lookup={lookup}>
        {canStart && lookup.recentCollection && (
          <RecentCollectionWarning collection={lookup.recentCollection} />
        )}
      </RecyclerPanel>
    </ScreenLayout>
  );
}
