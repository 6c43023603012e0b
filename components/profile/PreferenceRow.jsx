import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStoreField, useStores } from '../../hooks/useStores';
import { layout } from '../../styles/layout';
import { SIZES } from '../../styles/tokens';
import { AppText, BottomSheet, Icon, ListRow, Touchable } from '../ui';

/** Shows the preference `name` and opens a sheet with its `choices`. */
export function PreferenceRow({ name, icon, choices }) {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const selectedChoice = useStoreField('preferences', name);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`profile.${name}`);

  function selectChoice(choice) {
    preferences.setPreference(name, choice);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={t(`profile.choices.${selectedChoice}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={title} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={title}>
            {choices.map((choice) => (
              <Touchable
                key={choice}
                role="radio"
                aria-checked={choice === selectedChoice}
                onPress={() => selectChoice(choice)}
                style={[layout.row, styles.choice]}
              >
                <Icon
                  name={choice === selectedChoice ? 'radiobox-marked' : 'radiobox-blank'}
                  color={choice === selectedChoice ? 'primary' : 'muted'}
                  size={24}
                />
                <AppText variant="subtitle" style={layout.fill}>
                  {t(`profile.choices.${choice}`)}
                </AppText>
              </Touchable>
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ choice: { minHeight: SIZES.button } });
