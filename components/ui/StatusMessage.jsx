import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { IconDisc } from './IconDisc';

/** A large icon above a centered title and text. */
export function StatusMessage({ icon, tone, title, text, titleVariant = 'title' }) {
  return (
    <View style={styles.message}>
      <IconDisc name={icon} tone={tone} size={88} />
      <AppText role="heading" variant={titleVariant} align="center" style={styles.title}>
        {title}
      </AppText>
      {Boolean(text) && (
        <AppText color="muted" align="center">
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: SPACING.xxs },
  title: { marginTop: SPACING.sm },
});
