const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module is evaluated at its first use, so start-up does not pay for forms, print or share.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.resolveRequest = (context, name, platform) => {
  // Its zod resolver requires the CommonJS build, so importing the other would bundle both.
  if (name === 'react-hook-form') return { type: 'sourceFile', filePath: require.resolve(name) };

  // The benchmark builds its bare app through this same pipeline.
  const isApp = name === './App' && context.originModulePath === path.join(__dirname, 'index.ts');
  return context.resolveRequest(
    context,
    isApp && process.env.BARE_APP ? './bench/BareApp' : name,
    platform,
  );
};

module.exports = config;
