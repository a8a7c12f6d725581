module.exports = function configureBabel(api) {
  // Jest runs CommonJS, where `import()` has to become `require()`. Metro handles `import()` itself.
  const testPlugins = api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [];

  return {
    presets: ['babel-preset-expo'],
    plugins: ['@lingui/babel-plugin-lingui-macro', ...testPlugins],
  };
};
