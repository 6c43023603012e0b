import { useTranslation } from 'react-i18next';

import { CollectionActions } from '../components/collection/CollectionActions';
import { CollectionFacts } from '../components/collection/CollectionFacts';
import { CollectionHeadline } from '../components/collection/CollectionHeadline';
import { CollectionNotices } from '../components/collection/CollectionNotices';
import { LinesPanel } from '../components/collection/LinesPanel';
import {
  FailurePlaceholder,
  GradientHeader,
  HeaderBar,
  Placeholder,
  ScreenLayout,
  SkeletonList,
} from '../components/ui';
import { useCollection } from '../hooks/useCollection';

export function CollectionScreen({ route }) {
  const { t } = useTranslation();
  const { status, collection, reload } = useCollection(route.params.collectionId);

  function renderContent() {
    if (status === 'loading') return <SkeletonList rowCount={3} />;
    if (status === 'failed')
      return <FailurePlaceholder title={t('collection.failed')} onRetry={reload} />;
    if (!collection)
      return <Placeholder icon="file-question-outline" title={t('collection.missing')} />;
    return (
      <>
        <CollectionNotices collection={collection} />
        <LinesPanel lines={collection.lines} totalKg={collection.totalKg} />
        <CollectionFacts collection={collection} />
      </>
    );
  }

  return (
    <ScreenLayout
      header={
        <GradientHeader>
          <HeaderBar title={t('collection.title')} />
          {collection && <CollectionHeadline collection={collection} />}
        </GradientHeader>
      }
      footer={collection && <CollectionActions collection={collection} />}
    >
      {renderContent()}
    </ScreenLayout>
  );
}
