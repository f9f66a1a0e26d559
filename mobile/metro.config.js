const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so a cheap phone starts without loading every screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// A test build can name a file that takes the place of src/lib/push.js.
if (process.env.LANETEND_PUSH_MODULE) {
  const filePath = path.resolve(__dirname, '..', process.env.LANETEND_PUSH_MODULE);
  config.watchFolders.push(path.dirname(filePath));
  config.resolver.resolveRequest = (context, name, platform) =>
    name.endsWith('./lib/push')
      ? { type: 'sourceFile', filePath }
      : context.resolveRequest(context, name, platform);
}

module.exports = config;
