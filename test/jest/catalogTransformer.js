// @lingui/metro-transformer runs only under Metro; Jest needs a synchronous equivalent.
const { formatter } = require('@lingui/format-po');
const { compileMessage } = require('@lingui/message-utils/compileMessage');

module.exports = {
  process(source, filename) {
    const catalog = formatter().parse(source, { locale: null, sourceLocale: 'en', filename });
    const messages = {};
    for (const [id, entry] of Object.entries(catalog)) {
      messages[id] = compileMessage(entry.translation || entry.message);
    }
    return { code: `exports.messages = ${JSON.stringify(messages)};` };
  },
};
