import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppearance } from '../../hooks/useAppearance';
import { useCollection } from '../../hooks/useCollection';
import {
  formatMaskedRecycler,
  formatPointsChange,
  formatStatusReason,
  joinParts,
} from '../../localization/format';
import { layout } from '../../styles/layout';
import { RADII, SPACING, STATUS_STYLES } from '../../styles/tokens';
import { AppText, Icon, Touchable } from '../ui';

/** Shows the live status of the collection just saved, until the next scan. */
export function AwardBanner({ collectionId, recyclerName }) {
  const { collection } = useCollection(collectionId);
  return collection && <BannerContent collection={collection} recyclerName={recyclerName} />;
}

function BannerContent({ collection, recyclerName }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const navigation = useNavigation();
  const offset = useSharedValue(-SPACING.xl);
  const springStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const isAwarded = collection.status === 'synced';
  const { tone, icon } = STATUS_STYLES[collection.status];
  const contentColor = isAwarded ? { color: 'onPrimary' } : { tone };
  const backgroundColor = isAwarded ? colors.primary : colors.tones[tone].fill;
  const title = t(`award.${collection.status}`, { count: collection.totalPoints });
  const detail =
    formatStatusReason(collection) ??
    formatPointsChange(collection) ??
    joinParts(
      recyclerName ?? formatMaskedRecycler(collection),
      t('units.weight', { value: collection.totalKg }),
    );

  useAnnouncement(`${title}. ${detail}`);
  useEffect(() => {
    offset.set(withSpring(0, { duration: 350, dampingRatio: 0.6 }));
  }, [offset]);

  return (
    <Animated.View style={springStyle}>
      <Touchable
        onPress={() => navigation.navigate('Collection', { collectionId: collection.id })}
        style={[layout.row, styles.banner, { backgroundColor }]}
      >
        <Icon name={isAwarded ? 'check-circle' : icon} size={34} {...contentColor} />
        <View style={layout.fill}>
          <AppText isFixed variant="subtitle" {...contentColor}>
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
  banner: { padding: SPACING.sm, paddingEnd: SPACING.md, borderRadius: RADII.card },
});
