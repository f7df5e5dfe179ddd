const { join } = require('node:path');
const { getConfig } = require('expo/config');

module.exports = getConfig(join(__dirname, '../mobile'), { isPublicConfig: true }).exp;
