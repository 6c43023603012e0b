import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCountUp } from '../../hooks/useCountUp';
import { formatNumber } from '../../localization/format';
import { AppText, Panel } from '../ui';

/** @param {number | null} props.pointsBalance Null if the recycler is unverified. */
export function PointsPanel({ totalPoints, pointsBalance }) {
  const { t } = useTranslation();
  const shownPoints = useCountUp(totalPoints);
  const caption =
    pointsBalance === null
      ? t('recycler.unverified.title')
      : t('summary.newBalance', { value: pointsBalance + totalPoints });
  return (
    <Panel
      isFeatured
      accessible
      aria-label={`${t('summary.pointsToAward')}: ${totalPoints}. ${caption}`}
      style={styles.panel}
    >
      <AppText variant="small" color="muted" align="center">
        {t('summary.pointsToAward')}
      </AppText>
      <AppText isFixed variant="hero" color="primary" align="center">
        {formatNumber(shownPoints)}
      </AppText>
      <AppText variant="small" color="muted" align="center">
        {caption}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: 0 } });
