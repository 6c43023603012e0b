import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { MAX_LINE_WEIGHT_KG, MIN_LINE_WEIGHT_KG } from '../../domain/limits';
import { createStyleHook, useAppearance } from '../../hooks/useAppearance';
import { layout, LEFT_TO_RIGHT } from '../../styles/layout';
import { FONTS, RADII, SPACING } from '../../styles/tokens';
import { AppText, FieldError } from '../ui';

const PLACEHOLDER = '0';
const WEIGHT_LIMITS = { min: MIN_LINE_WEIGHT_KG, max: MAX_LINE_WEIGHT_KG };
const MAX_LARGE_TEXT_LENGTH = 4;

/** @param {object} props.line A line from `evaluateDraft`. */
export function WeightField({ line, onChangeText }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useAppearance();
  const { weightText, weightErrorCode, points } = line;
  const isInvalid = weightErrorCode !== null && weightErrorCode !== 'empty';
  const digitStyle = [
    styles.digits,
    weightText.length > MAX_LARGE_TEXT_LENGTH && styles.smallDigits,
  ];
  return (
    <>
      <View style={[styles.field, isInvalid && styles.invalid, LEFT_TO_RIGHT]}>
        <View style={[layout.fill, styles.inputArea]}>
          {/* An invisible copy of the text positions the unit right after the digits. */}
          <View aria-hidden style={styles.unitRow}>
            <AppText allowFontScaling={false} numberOfLines={1} style={[digitStyle, styles.copy]}>
              {weightText || PLACEHOLDER}
            </AppText>
            <AppText allowFontScaling={false} variant="subtitle" color="muted">
              {t('units.kg')}
            </AppText>
          </View>
          <TextInput
            autoFocus
            allowFontScaling={false}
            aria-label={t('entry.weight')}
            inputMode="decimal"
            keyboardAppearance={scheme}
            placeholder={PLACEHOLDER}
            placeholderTextColor={colors.inputBorder}
            selectionColor={colors.primary}
            value={weightText}
            onChangeText={onChangeText}
            style={[digitStyle, styles.input]}
          />
        </View>
        {points !== null && (
          <AppText allowFontScaling={false} variant="title" shrinkAfter={7} color="primary">
            {t('units.shortPoints', { count: points })}
          </AppText>
        )}
      </View>
      {isInvalid && (
        <FieldError message={t(`entry.weightErrors.${weightErrorCode}`, WEIGHT_LIMITS)} />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    height: 66,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: RADII.input,
  },
  invalid: { borderColor: colors.error },
  inputArea: { alignSelf: 'stretch', justifyContent: 'center', overflow: 'hidden' },
  unitRow: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  digits: { fontFamily: FONTS.bold, fontSize: 44, color: colors.text },
  smallDigits: { fontSize: 28 },
  copy: { opacity: 0, lineHeight: 54, flexShrink: 0 },
  input: { position: 'absolute', inset: 0, padding: 0, textAlign: 'left' },
}));
