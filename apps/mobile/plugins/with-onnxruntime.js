// Stands in for the package's own plugin, which assumes ../node_modules. Autolinking does the linking.
const { withDangerousMod } = require('expo/config-plugins');

const { mendOnnxruntime } = require('./mend-onnxruntime');

function mend(config) {
  mendOnnxruntime();
  return config;
}

module.exports = (config) => withDangerousMod(withDangerousMod(config, ['android', mend]), ['ios', mend]);
