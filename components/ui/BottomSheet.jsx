import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook, useAppearance } from '../../hooks/useAppearance';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useEntranceStyle } from '../../hooks/useEntranceStyle';
import { layout } from '../../styles/layout';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * A modal sheet, shown while it is mounted. The close button, the backdrop, Android back and the
 * iOS escape gesture call `onClose`. With `hasUnsavedText`, the backdrop does not.
 */
export function BottomSheet({ title, onShow, onClose, hasUnsavedText = false, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { direction } = useAppearance();
  const paddingTop = useSafeAreaInsets().top + SPACING.xs;
  const paddingBottom = useBottomInset();
  const entranceStyle = useEntranceStyle({ startOffset: 120, dampingRatio: 1 });
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={onShow}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { direction, paddingTop }]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          disabled={hasUnsavedText}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, entranceStyle]}>
          <View style={[layout.row, styles.titleRow]}>
            <AppText isFixed role="heading" variant="title" style={layout.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: RADII.header,
    borderTopEndRadius: RADII.header,
    backgroundColor: colors.card,
  },
  titleRow: { paddingTop: SPACING.sm, paddingStart: SPACING.lg, paddingEnd: SPACING.xs },
  content: { gap: SPACING.sm, paddingTop: SPACING.xxs, paddingHorizontal: SPACING.lg },
}));
