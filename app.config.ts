import type { ConfigContext } from 'expo/config';

/** Extends app.json, which holds the identity that the development root in dev/ shares. */
export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  if (!process.env.EXPO_PUBLIC_API_URL) {
    throw new Error('EXPO_PUBLIC_API_URL is not set. Set it to the address of the Hortai server.');
  }
  return config;
}
