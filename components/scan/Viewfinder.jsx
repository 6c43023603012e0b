import { CameraView } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyleHook } from '../../hooks/useAppearance';
import { useCodeScanner } from '../../hooks/useCodeScanner';
import { layout } from '../../styles/layout';
import { RADII, SPACING } from '../../styles/tokens';
import { AppText, Icon, Touchable } from '../ui';
import { ScanFrame } from './ScanFrame';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** The camera and its controls. The torch state lives here, so it resets with the camera. */
export function Viewfinder({ isPaused, onRecyclerId, onTypeCode, onCameraError }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { isInvalid, handleBarcode } = useCodeScanner({ isPaused, onRecyclerId });
  useAnnouncement(isInvalid ? t('scan.invalid') : null);
  return (
    <>
      <CameraView
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={handleBarcode}
        onMountError={onCameraError}
        style={[StyleSheet.absoluteFill, styles.camera]}
      />
      <View style={[layout.fill, layout.centered, styles.target]}>
        <ScanFrame isInvalid={isInvalid} />
        <View style={[styles.hint, isInvalid && styles.invalidHint]}>
          <AppText
            isFixed
            variant="bodyStrong"
            color="onDark"
            tone={isInvalid ? 'error' : undefined}
            align="center"
          >
            {t(isInvalid ? 'scan.invalid' : 'scan.hint')}
          </AppText>
        </View>
      </View>
      <View style={styles.controls}>
        <CameraControl
          role="switch"
          aria-checked={isTorchOn}
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          label={t('scan.torch')}
          isActive={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        <CameraControl icon="keyboard-outline" label={t('scan.typeCode')} onPress={onTypeCode} />
      </View>
    </>
  );
}

function CameraControl({ icon, label, isActive = false, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.control} {...touchableProps}>
      <View style={[layout.centered, styles.controlDisc, isActive && styles.activeDisc]}>
        <Icon name={icon} size={26} color={isActive ? 'cameraBackground' : 'onDark'} />
      </View>
      <View style={styles.controlLabel}>
        <AppText isFixed variant="small" color="onDark">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // Under ScanOverlay's own content, which precedes it.
  camera: { zIndex: -1 },
  target: { gap: SPACING.sm },
  hint: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.scrim,
  },
  invalidHint: { backgroundColor: colors.tones.error.fill },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.lg },
  control: { minWidth: 92, alignItems: 'center', gap: SPACING.xxs },
  controlDisc: {
    width: 60,
    height: 60,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.cameraControlBorder,
    backgroundColor: colors.cameraControl,
  },
  activeDisc: { backgroundColor: colors.onDark },
  controlLabel: {
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.scrim,
  },
}));
