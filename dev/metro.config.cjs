const { createMetroConfig } = require('@ironweek/app/config/create-metro-config');

const config = createMetroConfig(__dirname);
// The browser's Lottie player is a WebAssembly module.
config.resolver.assetExts.push('wasm');

module.exports = config;
