const {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  web,
  experiments,
} = require('../app.config');

module.exports = { name, slug, scheme, version, userInterfaceStyle, web, experiments };
