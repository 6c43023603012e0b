import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../hooks/useAppearance';
import { formatMaskedId } from '../../localization/format';
import { layout } from '../../styles/layout';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText, InitialAvatar } from '../ui';

/** Names the draft's recycler inside a GradientHeader. */
export function RecyclerStrip({ draft }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={[layout.row, styles.strip]}>
      <InitialAvatar isOnHeader variant="small" name={draft.recyclerName} />
      <AppText
        isFixed
        isUserText
        variant="subtitle"
        color="onDark"
        numberOfLines={1}
        style={layout.shrink}
      >
        {draft.recyclerName ?? t('recycler.unnamed')}
      </AppText>
      <AppText isFixed color="onDark" style={styles.id}>
        {formatMaskedId(draft.recyclerId)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  strip: {
    marginTop: SPACING.xxs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.headerInset,
  },
  id: { flexShrink: 0, marginStart: 'auto' },
}));
