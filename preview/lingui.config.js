module.exports = require('../mobile/lingui.config');
