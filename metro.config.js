const { createMetroConfig } = require('./metro.shared');

// This file loads exactly when the production entry point is bundled.
if (!process.env.EXPO_PUBLIC_API_URL) {
  throw new Error('EXPO_PUBLIC_API_URL is not set. Set it to the address of the Hortai server.');
}

module.exports = createMetroConfig(__dirname);
