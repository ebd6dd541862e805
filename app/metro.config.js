const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so a start pays only for its own screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// FlashList's build is ES5 in CommonJS, which is slower than its source and brings in all of react-native-web.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    platform === 'web' && name === '@shopify/flash-list'
      ? `${name}/src/index.ts`
      : name,
    platform,
  );

// These settings are written into the code, so a cached copy made with others will not do.
config.cacheVersion += Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
  .sort()
  .join();

module.exports = config;
