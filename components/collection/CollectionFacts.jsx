import { useTranslation } from 'react-i18next';

import { getReference } from '../../domain/collection';
import { formatAccuracy, formatCoordinates, isolateLeftToRight } from '../../localization/format';
import { ListPanel, ListRow } from '../ui';

export function CollectionFacts({ collection }) {
  const { t } = useTranslation();
  return (
    <ListPanel>
      {collection.lat === null ? (
        <ListRow icon="map-marker-off-outline" tone="neutral" title={t('location.none')} />
      ) : (
        <ListRow
          icon="map-marker-outline"
          title={formatCoordinates(collection)}
          value={formatAccuracy(collection.accuracyM)}
        />
      )}
      <ListRow
        icon="pound"
        title={t('collection.reference')}
        value={isolateLeftToRight(getReference(collection.id))}
      />
    </ListPanel>
  );
}
