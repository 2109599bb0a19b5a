import type { TextInputProps } from 'react-native';

/** What only a browser needs for the message field. A phone's grows by itself, and has a button. */
export const composerProps = (_send: () => void): TextInputProps => ({});
