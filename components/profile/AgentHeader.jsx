import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isolateLeftToRight } from '../../localization/format';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/tokens';
import { AppText, GradientHeader, InitialAvatar, Tag } from '../ui';

/** Only an approved agent reaches Profile, so the identity is always verified. */
export function AgentHeader({ agent }) {
  const { t } = useTranslation();
  return (
    <GradientHeader>
      <View style={[layout.row, styles.row]}>
        <InitialAvatar isOnHeader variant="medium" name={agent.fullName} />
        <View style={[layout.fill, styles.details]}>
          <AppText
            isFixed
            isUserText
            role="heading"
            variant="title"
            color="onDark"
            numberOfLines={2}
          >
            {agent.fullName || t('profile.unnamed')}
          </AppText>
          {Boolean(agent.phone) && (
            <AppText isFixed color="onDark">
              {isolateLeftToRight(agent.phone)}
            </AppText>
          )}
          <Tag tone="success" icon="check" label={t('profile.verified')} style={styles.tag} />
        </View>
      </View>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, paddingTop: SPACING.xs },
  details: { alignItems: 'flex-start' },
  tag: { marginTop: SPACING.xxs },
});
