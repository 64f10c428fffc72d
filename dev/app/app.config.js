const productionConfig = require('../../app.config');

module.exports = {
  ...productionConfig,
  platforms: [...productionConfig.platforms, 'web'],
  icon: require.resolve('../../assets/icon.png'),
};
