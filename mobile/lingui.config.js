const path = require('node:path');
const { formatter } = require('@lingui/format-po');

module.exports = {
  rootDir: __dirname,
  sourceLocale: 'en',
  locales: ['en', 'es'],
  format: formatter({ lineNumbers: false }),
  catalogs: [
    {
      path: '<rootDir>/src/locales/{locale}',
      // core and the server mark the sentences that users see, and the app translates them.
      include: ['src', '../core/src', '../server/src'].map((folder) =>
        path.join(__dirname, folder),
      ),
      exclude: ['**/*.test.{ts,tsx}', '**/*.d.ts'].map((files) =>
        path.join(__dirname, '..', files),
      ),
    },
  ],
};
