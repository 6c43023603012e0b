import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppearance } from '../../hooks/useAppearance';
import { formatError } from '../../localization/format';
import { layout } from '../../styles/layout';
import { RADII, SIZES, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  primary: 'information-outline',
  neutral: 'information-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

/** A tinted notice, which the screen reader announces. `action` is `{ label, onPress }`. */
export function Callout({ tone = 'warning', icon = TONE_ICONS[tone], title, text, action }) {
  const { fill, text: borderStartColor } = useAppearance().colors.tones[tone];
  useAnnouncement([title, text].filter(Boolean).join('. '));
  return (
    <View style={[styles.callout, { backgroundColor: fill, borderStartColor }]}>
      <Icon name={icon} tone={tone} size={20} />
      <View style={layout.fill}>
        {Boolean(title) && (
          <AppText variant="bodyStrong" tone={tone}>
            {title}
          </AppText>
        )}
        {Boolean(text) && <AppText tone={tone}>{text}</AppText>}
        {action && (
          <Touchable
            onPress={() => action.onPress()}
            style={[layout.centered, styles.action, { borderColor: borderStartColor }]}
          >
            <AppText variant="bodyStrong" tone={tone}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** Renders nothing while `errorCode` is null. */
export function ErrorCallout({ errorCode }) {
  return errorCode ? <Callout tone="error" text={formatError(errorCode)} /> : null;
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.input,
    borderStartWidth: 4,
  },
  action: {
    alignSelf: 'flex-start',
    minHeight: SIZES.touchTarget,
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1.5,
    borderRadius: RADII.input,
  },
});
