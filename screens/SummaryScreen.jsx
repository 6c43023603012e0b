import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { LinesPanel } from '../components/collection/LinesPanel';
import { LocationStatus } from '../components/collection/LocationStatus';
import { PointsPanel } from '../components/collection/PointsPanel';
import { RecyclerStrip } from '../components/recycler/RecyclerStrip';
import { RefusalSheet } from '../components/recycler/RefusalSheet';
import {
  ActionButton,
  ErrorCallout,
  GradientHeader,
  HeaderBar,
  ScreenLayout,
} from '../components/ui';
import { useDevice } from '../hooks/useDevice';
import { useDraft } from '../hooks/useDraft';
import { useStoreField, useStores } from '../hooks/useStores';

/** EntryScreen, which stays mounted underneath, returns to Scan once the draft is saved. */
export function SummaryScreen({ navigation }) {
  const { t } = useTranslation();
  const stores = useStores();
  const { haptics } = useDevice();
  const { draft, evaluation, isClosed } = useDraft();
  const errorCode = useStoreField('draft', 'errorCode');

  useEffect(() => {
    stores.draft.startLocationFix();
  }, [stores]);

  // The save takes too little time for a busy indicator, whose rendering would only delay it.
  async function confirmCollection() {
    if (isClosed || stores.draft.state$.peek().isSaving) return;
    const { collection } = await stores.draft.confirmDraft();
    if (collection) haptics.notifySuccess();
    else haptics.notifyError();
  }

  return (
    <ScreenLayout
      header={
        <GradientHeader>
          <HeaderBar title={t('summary.title')} />
          <RecyclerStrip draft={draft} />
        </GradientHeader>
      }
      footer={
        <>
          <ErrorCallout errorCode={errorCode} />
          <ActionButton icon="check" label={t('summary.confirm')} onPress={confirmCollection} />
          <ActionButton variant="text" label={t('summary.edit')} onPress={navigation.goBack} />
        </>
      }
    >
      <PointsPanel totalPoints={evaluation.totalPoints} pointsBalance={draft.pointsBalance} />
      <LinesPanel lines={evaluation.lines} totalKg={evaluation.totalKg} />
      <LocationStatus />
      {!isClosed && <RefusalSheet recyclerId={draft.recyclerId} />}
    </ScreenLayout>
  );
}
