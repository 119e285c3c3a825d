const { name, slug, scheme, userInterfaceStyle, web } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  userInterfaceStyle,
  web: { ...web, favicon: `../${web.favicon}` },
};
