import { createPermissionHook } from 'expo';
import { View } from 'react-native';

const PERMISSIONS = {
  undetermined: { status: 'undetermined', granted: false, canAskAgain: true },
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: true },
  blocked: { status: 'denied', granted: false, canAskAgain: false },
};

const DEFAULT_STATE = { permission: 'granted', promptAnswer: 'granted', promptCount: 0 };

export const CAMERA_TEST_ID = 'camera';

/** `permission` and `promptAnswer` are keys of PERMISSIONS. Tests read and assign the fields. */
export const camera = { ...DEFAULT_STATE };

export function resetCamera(changes) {
  Object.assign(camera, DEFAULT_STATE, changes);
}

/** expo-camera builds its hook with the same factory. */
export const useCameraPermissions = createPermissionHook({
  getMethod: async () => PERMISSIONS[camera.permission],
  async requestMethod() {
    camera.promptCount += 1;
    camera.permission = camera.promptAnswer;
    return PERMISSIONS[camera.permission];
  },
});

export function CameraView(props) {
  return <View testID={CAMERA_TEST_ID} {...props} />;
}
