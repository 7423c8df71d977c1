module.exports = {
  presets: ['babel-preset-expo'],
  // Metro handles import() itself; Jest does not.
  env: { test: { plugins: ['dynamic-import-node'] } },
};
