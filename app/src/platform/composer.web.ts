import type { KeyboardEvent } from 'react';
import type { TextInputProps } from 'react-native';
import type * as native from './composer';
import { hasMouse } from './press';

/** An on-screen keyboard has no Shift+Enter for a new line, and covers the chat when it opens. */
export const composerProps: typeof native.composerProps = (send) =>
  ({
    rows: 1,
    style: { fieldSizing: 'content' },
    autoFocus: hasMouse(),
    onKeyPress(event: KeyboardEvent) {
      const sends = event.key === 'Enter' && !event.shiftKey && !event.nativeEvent.isComposing;
      if (!sends || !hasMouse()) return;
      event.preventDefault();
      send();
    },
  }) as unknown as TextInputProps;
