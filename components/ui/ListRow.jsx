import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';

/** An icon disc, a title with an optional subtitle, and a value. `onPress` makes it a button. */
export function ListRow({ icon, tone, title, subtitle, value, onPress, isDestructive = false }) {
  const content = (
    <>
      <IconDisc name={icon} tone={isDestructive ? 'error' : tone} />
      <View style={[layout.fill, layout.wrappingRow]}>
        <View style={layout.shrink}>
          <AppText variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="small" color="muted">
              {subtitle}
            </AppText>
          )}
        </View>
        {Boolean(value) && (
          <AppText variant="small" color="muted" style={layout.shrink}>
            {value}
          </AppText>
        )}
      </View>
    </>
  );
  if (!onPress) return <View style={[layout.row, styles.row]}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={[layout.row, styles.row]}
    >
      {content}
      {!isDestructive && <Icon name="chevron-right" color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm } });
