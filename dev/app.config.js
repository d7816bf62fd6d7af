const { expo } = require('../app.json');

// Asset paths are relative to this directory, and native settings apply only to the root project.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  experiments: expo.experiments,
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single' },
};
