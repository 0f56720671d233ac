const { name, version, userInterfaceStyle } = require('../../app.json').expo;

module.exports = {
  name,
  slug: 'doorfolio-preview',
  version,
  userInterfaceStyle,
  platforms: ['web'],
};
