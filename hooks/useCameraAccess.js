import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { useIsForeground } from './useIsForeground';

/** Asks for the camera once, and reads the permission again on return from the phone's settings. */
export function useCameraAccess() {
  const [permission, requestPermission, getPermission] = useCameraPermissions({ get: false });
  const isForeground = useIsForeground();
  const isUndetermined = permission?.status === 'undetermined';

  useEffect(() => {
    if (isForeground) getPermission();
  }, [isForeground, getPermission]);

  useEffect(() => {
    if (isUndetermined) requestPermission();
  }, [isUndetermined, requestPermission]);

  return { permission, requestPermission };
}
