import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton, Panel, StatusMessage } from '../ui';

/** Replaces the camera when it cannot be used. `action` holds the props of an ActionButton. */
export function CameraNotice({ title, text, action, onTypeCode }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Panel>
        <StatusMessage icon="camera-off-outline" title={title} text={text} />
        <ActionButton {...action} />
        <ActionButton
          variant="outlined"
          icon="keyboard-outline"
          label={t('scan.typeCode')}
          onPress={onTypeCode}
        />
      </Panel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
