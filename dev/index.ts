/* eslint-disable @typescript-eslint/no-require-imports -- each side's modules fail to load on the other */
import { Platform } from 'react-native';

if (Platform.OS === 'web') {
  require('./browser/startPreview');
} else {
  require('./startOnPhone');
}
