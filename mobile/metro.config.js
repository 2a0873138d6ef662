const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const defaults = getDefaultConfig(__dirname);
defaults.resolver.assetExts.push('woff2');

// For phones, Metro would take `swr` as an ES module and `swr/infinite` as CommonJS, each with a cache of its own.
defaults.resolver.resolveRequest = (context, name, platform) =>
  name.startsWith('swr/')
    ? { type: 'sourceFile', filePath: require.resolve(name).replace(/\.js$/, '.mjs') }
    : context.resolveRequest(context, name, platform);

const config = withNativeWind(defaults, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});

// NativeWind gives an absolute path here, which goes into Metro's cache key. By name, every clone shares one cache.
config.transformer.cssInterop_transformerPath = '@expo/metro-config/build/transform-worker/transform-worker';

module.exports = config;
