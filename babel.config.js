module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, and music-metadata loads its parsers with import().
  env: { test: { plugins: ['dynamic-import-node'] } },
};
