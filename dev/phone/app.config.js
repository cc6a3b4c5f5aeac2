// The development build's native side comes from the root's app.json.
const { name, slug, version, platforms } = require('../../app.json').expo;

module.exports = { name, slug, version, platforms };
