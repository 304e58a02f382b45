const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module is evaluated at its first use, so start-up does not pay for forms, print or share.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The benchmark builds its bare app through this same pipeline.
if (process.env.BARE_APP) {
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(
      context,
      context.originModulePath === path.join(__dirname, 'index.ts') && name === './App'
        ? './bench/BareApp'
        : name,
      platform,
    );
}

module.exports = config;
