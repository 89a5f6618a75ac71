const { name, slug, version, scheme, platforms, userInterfaceStyle, web } = require("../app.json").expo;

module.exports = { name, slug, version, scheme, platforms, userInterfaceStyle, web: { output: web.output } };
