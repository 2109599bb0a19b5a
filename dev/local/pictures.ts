import type { Upload } from '#core/contract/types.ts';

const FIGURE = '<circle cx="4" cy="3" r="1.5"/><circle cx="4" cy="8" r="3"/>';

/** A plain figure, or only its ground for a blurred photo. */
export const drawnPicture = (blurred: boolean) =>
  `data:image/svg+xml;base64,${btoa(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 8 8" fill="#0B7268"><path d="M0 0h8v8H0" fill="#B5D8D1"/>${blurred ? '' : FIGURE}</svg>`,
  )}`;

export const toUri = ({ bytes, type }: Upload) =>
  bytes instanceof Uint8Array
    ? `data:${type};base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`
    : URL.createObjectURL(bytes);
