const createConfig = require('../app.config');

module.exports = createConfig({ root: '..' });
