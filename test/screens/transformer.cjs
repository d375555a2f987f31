const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join, relative } = require('node:path');
const { Script } = require('node:vm');

const { createTransformer } = require('babel-jest');

const BABEL_CONFIG = require.resolve('../../client/babel.config.js');
const APP_SOURCE = join(BABEL_CONFIG, '../src');
const TOOLS = [
  require.resolve('./transformer.cjs'),
  BABEL_CONFIG,
  require.resolve('expo/package.json'),
  require.resolve('react-native-worklets/package.json'),
].reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha1'));

/** Babel writes the platform, the routes' folder or another file's text into these. */
const HAS_INLINES = /EXPO_(OS|ROUTER)|\.sql'/;

/** Whether a library's file is CommonJS already, with nothing in it that Babel's plugins act on. */
function runsAsItIs(source, path) {
  if (
    !/node_modules.*\.js$/.test(path) ||
    /EXPO_|@flow|worklet|reanimated|codegen|jest\.|import\(/.test(source)
  )
    return false;
  try {
    return Boolean(new Script(source));
  } catch {
    return false;
  }
}

/** babel-jest, with one cache for both presets. Jest keeps one for each, so every file would be compiled twice. */
exports.createTransformer = ({ platform }) => {
  const [app, other] = [true, false].map((supportsReactCompiler) =>
    createTransformer({
      configFile: BABEL_CONFIG,
      plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
      caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform, supportsReactCompiler },
    }),
  );
  // The app's own code goes through the React Compiler, as it does for a phone.
  const babelFor = (path) => (path.startsWith(APP_SOURCE) ? app : other);

  function getCacheKey(source, path, options) {
    if (options.instrument || HAS_INLINES.test(source))
      return babelFor(path).getCacheKey(source, path, options);
    return TOOLS.copy().update(relative(options.config.rootDir, path)).update(source).digest('hex');
  }

  function compile(source, path, options) {
    if (!options.instrument && runsAsItIs(source, path)) return { code: source };
    const folder = join(options.config.cacheDirectory, 'both-presets');
    const file = join(folder, getCacheKey(source, path, options));
    if (options.config.cache && existsSync(file)) return JSON.parse(readFileSync(file, 'utf8'));

    const { code, map } = babelFor(path).process(source, path, options);
    // Stack traces use the map beside the code. The copy inside it would only be parsed again by every test file.
    const compiled = { code: code.replace(/\n\/\/# sourceMappingURL=data:.*$/, ''), map };
    mkdirSync(folder, { recursive: true });
    writeFileSync(`${file}.${process.pid}`, JSON.stringify(compiled));
    renameSync(`${file}.${process.pid}`, file);
    return compiled;
  }

  return { canInstrument: true, getCacheKey, process: compile };
};
