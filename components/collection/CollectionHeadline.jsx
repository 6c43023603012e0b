import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isCounted } from '../../domain/collection';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDayAndTime, formatMaskedRecycler, joinParts } from '../../localization/format';
import { STRUCK_THROUGH } from '../../styles/layout';
import { SPACING } from '../../styles/tokens';
import { AppText } from '../ui';
import { StatusTag } from './StatusTag';

/** The points, recycler, time and status of a collection, inside a GradientHeader. */
export function CollectionHeadline({ collection }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  return (
    <View style={styles.headline}>
      <AppText
        allowFontScaling={false}
        variant="display"
        color="onDark"
        align="center"
        style={!isCounted(collection) && STRUCK_THROUGH}
      >
        {t('units.addedPoints', { value: collection.totalPoints })}
      </AppText>
      <AppText isFixed color="onDark" align="center" style={styles.caption}>
        {joinParts(formatMaskedRecycler(collection), formatDayAndTime(collection.capturedAt, now))}
      </AppText>
      <StatusTag status={collection.status} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center' },
  caption: { marginBottom: SPACING.xs },
});
