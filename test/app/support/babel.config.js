// With lazy imports, a test file transforms and loads only the modules that it runs.
module.exports = { presets: [['babel-preset-expo', { lazyImports: () => true }]] };
