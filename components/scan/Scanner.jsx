import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useDevice } from '../../hooks/useDevice';
import { CameraNotice } from './CameraNotice';
import { Viewfinder } from './Viewfinder';

/** Shows the camera while `isActive`, or the reason why it cannot be used. */
export function Scanner({ isActive, ...viewfinderProps }) {
  const { t } = useTranslation();
  const device = useDevice();
  const { permission, requestPermission } = useCameraAccess();
  const [hasCameraError, setHasCameraError] = useState(false);
  const { onTypeCode } = viewfinderProps;

  // Starting the camera is slow, so the rest of the screen, with the award banner, is drawn first.
  const canStartCamera = useDeferredValue(isActive) && isActive;

  if (!canStartCamera || !permission) return null;
  if (!permission.granted) {
    const action = permission.canAskAgain
      ? { label: t('scan.permission.allow'), onPress: requestPermission }
      : { label: t('common.openSettings'), onPress: device.openSettings };
    return (
      <CameraNotice
        title={t('scan.permission.title')}
        text={t('scan.permission.text')}
        action={action}
        onTypeCode={onTypeCode}
      />
    );
  }
  if (hasCameraError) {
    return (
      <CameraNotice
        title={t('scan.cameraError.title')}
        text={t('scan.cameraError.text')}
        action={{ label: t('common.retry'), onPress: () => setHasCameraError(false) }}
        onTypeCode={onTypeCode}
      />
    );
  }
  return <Viewfinder onCameraError={() => setHasCameraError(true)} {...viewfinderProps} />;
}
