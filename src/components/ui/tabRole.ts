import { Platform } from 'react-native';

/** iOS maps the role `tab` to no trait, so VoiceOver would announce a tab as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
