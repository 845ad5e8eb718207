module.exports = require("@tallyway/mobile/babel.config.js");
