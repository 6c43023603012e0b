const releaseConfig = require('../app.config');

// The release's image paths are relative to the repository root.
const ICON_PATH = '../assets/icon.png';

module.exports = {
  ...releaseConfig,
  platforms: [...releaseConfig.platforms, 'web'],
  icon: ICON_PATH,
  android: { ...releaseConfig.android, adaptiveIcon: undefined },
  web: { favicon: ICON_PATH },
};
