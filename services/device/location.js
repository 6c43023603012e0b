import * as Location from 'expo-location';

export const location = {
  /** Resolves with whether precise or approximate location may be used. */
  async requestPermission() {
    // On Android, a request pauses the activity even if it shows no prompt.
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (granted || !canAskAgain) return granted;
    return (await Location.requestForegroundPermissionsAsync()).granted;
  },

  /** May never settle; callers apply a timeout. */
  async getPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    // iOS reports an unknown accuracy as a negative number, which the server would refuse.
    const accuracyM = coords.accuracy >= 0 ? coords.accuracy : null;
    return { lat: coords.latitude, lng: coords.longitude, accuracyM };
  },
};
