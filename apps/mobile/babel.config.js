/** zip.js can `import` a codec by its address. We add none, and Hermes cannot compile such a call. */
const refuseImports = {
  visitor: {
    Import({ parentPath }) {
      parentPath.replaceWithSourceString('Promise.reject(new Error("The app loads no codec"))');
    },
  },
};

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [{ test: (file) => /@zip\.js.*codec-registry/.test(file), plugins: [refuseImports] }],
};
