import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_TOTAL_WEIGHT_KG } from '../../domain/limits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyleHook } from '../../hooks/useAppearance';
import { useBottomInset } from '../../hooks/useBottomInset';
import { joinParts } from '../../localization/format';
import { layout } from '../../styles/layout';
import { RADII, SPACING } from '../../styles/tokens';
import { ActionButton, AppText } from '../ui';
import { getDraftErrorKey } from './draftHints';

/** Shows the totals, or what keeps Record disabled. */
export function EntryFooter({ evaluation, isCollapsed, onRecord }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { lines, totalKg, totalPoints, errorCode } = evaluation;
  const isTooHeavy = errorCode === 'total_too_heavy';
  const caption = errorCode
    ? t(getDraftErrorKey(evaluation), { limit: MAX_TOTAL_WEIGHT_KG })
    : joinParts(t('units.lines', { count: lines.length }), t('units.weight', { value: totalKg }));
  useAnnouncement(isTooHeavy ? caption : null);
  return (
    <View
      style={[layout.row, styles.footer, { paddingBottom: isCollapsed ? SPACING.xs : bottomInset }]}
    >
      <View accessible style={layout.fill}>
        <AppText isFixed variant="small" color={isTooHeavy ? 'error' : 'muted'}>
          {caption}
        </AppText>
        <AppText isFixed adjustsFontSizeToFit numberOfLines={1} variant="headline" shrinkAfter={9}>
          {t('units.shortPoints', { count: totalPoints })}
        </AppText>
      </View>
      <ActionButton
        label={t('entry.record')}
        endIcon="arrow-right"
        isDisabled={errorCode !== null}
        onPress={onRecord}
        style={styles.record}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  footer: {
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderTopStartRadius: RADII.featureCard,
    borderTopEndRadius: RADII.featureCard,
    backgroundColor: colors.card,
    boxShadow: `0 -2px 10px ${colors.shadow}`,
  },
  record: { minWidth: '44%' },
}));
