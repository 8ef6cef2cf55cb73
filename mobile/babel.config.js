const { getConfig } = require('@lingui/conf');

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['@lingui/babel-plugin-lingui-macro', { linguiConfig: getConfig({ cwd: __dirname }) }]],
};
