const config = require('../metro.shared')(__dirname);

// Terser's compression passes slow down a cold web export and save little size.
config.transformer.minifierConfig.compress = false;

module.exports = config;
