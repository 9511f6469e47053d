// A browser runs worklets as plain functions, so it needn't be sent their source text too.
const WEB_WORKLETS = { omitNativeOnlyData: true, substituteWebPlatformChecks: true };

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    plugins: [['react-native-worklets/plugin', isWeb ? WEB_WORKLETS : {}]],
  };
};
