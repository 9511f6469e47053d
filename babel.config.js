const EXPO_OPTIONS = { worklets: false, reanimated: false };

// A browser runs worklets as plain functions, so it needn't be sent their source text too, and Reanimated's
// own code works there without the plugin.
const WEB_WORKLETS = {
  exclude: (file) => /node_modules[\\/]react-native-(reanimated|worklets)[\\/]/.test(file),
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};
const PHONE_WORKLETS = { plugins: ['react-native-worklets/plugin'] };

// The router imports these packages' indexes, which would load every component at launch, used or not.
const WEB_INDEXES = {
  include: (file) => /react-native-(web[\\/]dist|screens[\\/]lib[\\/]module)[\\/]index\.js$/.test(file),
  presets: [['babel-preset-expo', { ...EXPO_OPTIONS, lazyImports: () => true }]],
};

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', EXPO_OPTIONS]],
    overrides: isWeb ? [WEB_WORKLETS, WEB_INDEXES] : [PHONE_WORKLETS],
  };
};
