module.exports = (api) => {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    env: {
      // Bundles only the Paper components in use.
      production: { plugins: ["react-native-paper/babel"] },
      // Jest cannot run import() itself.
      test: { plugins: ["@babel/plugin-transform-dynamic-import"] },
    },
  };
};
