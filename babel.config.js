// A browser runs worklets as plain functions, so it needn't be sent their source text too, and Reanimated's
// own code works there without the plugin.
const WEB_WORKLETS = {
  exclude: (file) => /node_modules[\\/]react-native-(reanimated|worklets)[\\/]/.test(file),
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};
const PHONE_WORKLETS = { plugins: ['react-native-worklets/plugin'] };

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    overrides: [isWeb ? WEB_WORKLETS : PHONE_WORKLETS],
  };
};
