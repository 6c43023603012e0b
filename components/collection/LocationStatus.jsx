import { useTranslation } from 'react-i18next';

import { useStoreField } from '../../hooks/useStores';
import { formatAccuracy } from '../../localization/format';
import { ListPanel, ListRow } from '../ui';

/** Shows the progress or result of the draft's location fix. */
export function LocationStatus() {
  const { t } = useTranslation();
  const { status, accuracyM } = useStoreField('draft', 'location');

  function getRowProps() {
    if (status === 'found') {
      const value = formatAccuracy(accuracyM);
      return { icon: 'map-marker-check-outline', title: t('location.found'), value };
    }
    if (status === 'denied' || status === 'unavailable') {
      const subtitle = t(`location.${status}`);
      return {
        icon: 'map-marker-off-outline',
        tone: 'warning',
        title: t('location.none'),
        subtitle,
      };
    }
    return { icon: 'crosshairs-gps', tone: 'neutral', title: t('location.locating') };
  }

  return (
    <ListPanel>
      <ListRow {...getRowProps()} />
    </ListPanel>
  );
}
