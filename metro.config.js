const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { resolver, transformer } = config;

// SVG files are imported as components.
transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
resolver.assetExts = resolver.assetExts.filter((extension) => extension !== 'svg');
resolver.sourceExts = [...resolver.sourceExts, 'svg'];

// The browser preview inlines the app config, which holds the port, into a cached module.
config.cacheVersion += process.env.API_PORT ?? '';

// Large or fast-changing directories that hold no app code.
resolver.blockList = [
    ...resolver.blockList,
    /[\\/](\.venv|\.mypy_cache|\.hypothesis|test-results|bench[\\/]node_modules)[\\/]/,
];

module.exports = config;
