import { LANGUAGES } from '#core/languages.ts';

export const PHONE = { width: 390, height: 844 };
const WINDOWS = [PHONE, { width: 320, height: 640 }, { width: 1280, height: 800 }];

export const LOOKS = (['light', 'dark'] as const).flatMap((colorScheme) =>
  WINDOWS.flatMap((viewport) =>
    LANGUAGES.map((language) => ({
      name: `${language}-${colorScheme}-${viewport.width}`,
      language,
      colorScheme,
      viewport,
    })),
  ),
);

export const largeText = (language: string) => `${language}-large-text`;

export const LOOK_NAMES = [...LOOKS.map(({ name }) => name), ...LANGUAGES.map(largeText)];
