const {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  web,
  experiments,
} = require('../app.config');

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments,
  web: { ...web, favicon: require.resolve('../assets/favicon.png') },
};
