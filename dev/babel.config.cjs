module.exports = require("@foyer/client/babel.config");
