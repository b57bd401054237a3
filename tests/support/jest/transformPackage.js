const {createHash} = require('node:crypto');
const {readFileSync} = require('node:fs');
const path = require('node:path');

const babelJest = require('babel-jest');

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

function hashValues(values) {
  return createHash('sha1').update(values.join('\0')).digest('hex');
}

const toolchainHash = hashValues([
  require('babel-preset-expo/package.json').version,
  require('nativewind/package.json').version,
  require('react-native-worklets/package.json').version,
  readFileSync(path.join(ROOT_DIRECTORY, 'babel.config.js'), 'utf8'),
]);

/**
 * babel-jest for files in node_modules. Its own cache key includes the whole project
 * configuration, so two projects on one platform would each compile React Native (about a minute).
 */
function createTransformer(babelOptions) {
  return {
    process: babelJest.createTransformer(babelOptions).process,
    getCacheKey: (source, file) =>
      hashValues([
        toolchainHash,
        babelOptions.caller.platform,
        path.relative(ROOT_DIRECTORY, file),
        source,
      ]),
  };
}

module.exports = {createTransformer};
