const { formatter } = require('@lingui/format-po');

exports.process = (source) => {
  const entries = Object.entries(formatter().parse(source));
  const messages = Object.fromEntries(entries.map(([id, entry]) => [id, entry.translation]));
  return { code: `exports.messages = ${JSON.stringify(messages)};` };
};
