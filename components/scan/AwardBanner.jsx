import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppearance } from '../../hooks/useAppearance';
import { useCollection } from '../../hooks/useCollection';
import { useEntranceStyle } from '../../hooks/useEntranceStyle';
import {
  formatMaskedRecycler,
  formatPointsChange,
  formatStatusReason,
  isolateUserText,
  joinParts,
} from '../../localization/format';
import { layout } from '../../styles/layout';
import { RADII, SPACING, STATUS_STYLES } from '../../styles/tokens';
import { AppText, Icon, Touchable } from '../ui';

/** Shows the live status of the collection just saved, until the next scan. */
export function AwardBanner({ collection: savedCollection, recyclerName }) {
  const collection = useCollection(savedCollection.id).collection ?? savedCollection;
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const navigation = useNavigation();
  const entranceStyle = useEntranceStyle({ startOffset: -SPACING.xl, dampingRatio: 0.6 });

  const isAwarded = collection.status === 'synced';
  const { tone, icon } = STATUS_STYLES[collection.status];
  const contentColor = isAwarded ? { color: 'onPrimary' } : { tone };
  const backgroundColor = isAwarded ? colors.primary : colors.tones[tone].fill;
  const title = t(`award.${collection.status}`, { count: collection.totalPoints });
  const detail =
    formatStatusReason(collection) ??
    formatPointsChange(collection) ??
    joinParts(
      recyclerName ? isolateUserText(recyclerName) : formatMaskedRecycler(collection),
      t('units.weight', { value: collection.totalKg }),
    );

  useAnnouncement(`${title}. ${detail}`);

  return (
    <Animated.View style={entranceStyle}>
      <Touchable
        onPress={() => navigation.navigate('Collection', { collectionId: collection.id })}
        style={[layout.row, styles.banner, { backgroundColor }]}
      >
        <Icon name={isAwarded ? 'check-circle' : icon} size={30} {...contentColor} />
        <View style={layout.fill}>
          <AppText
            isFixed
            variant={collection.status === 'queued' ? 'bodyStrong' : 'subtitle'}
            {...contentColor}
          >
            {title}
          </AppText>
          <AppText isFixed variant="small" numberOfLines={2} {...contentColor}>
            {detail}
          </AppText>
        </View>
        <AppText isFixed variant="bodyStrong" {...contentColor}>
          {t('award.view')}
        </AppText>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.xs, padding: SPACING.sm, borderRadius: RADII.card },
});
