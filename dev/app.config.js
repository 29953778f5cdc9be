const { version } = require('../package.json');

module.exports = {
  name: 'Pet Do List',
  slug: 'pet-do-list',
  scheme: 'petdolist',
  version,
  platforms: ['ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};
