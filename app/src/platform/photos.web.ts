import type * as native from './photos';

async function toJpeg(file: File, { longestSide, quality }: native.PhotoRequest): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  const drawing = canvas.getContext('2d');
  if (!drawing) return file;
  drawing.fillStyle = 'white';
  drawing.fillRect(0, 0, canvas.width, canvas.height);
  drawing.imageSmoothingQuality = 'high';
  drawing.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}

/** A phone's browser offers its camera in the same chooser. */
export const pickPhotos: typeof native.pickPhotos = async (request) => {
  const input = document.createElement('input');
  Object.assign(input, {
    type: 'file',
    accept: 'image/*',
    multiple: request.most > 1,
    hidden: true,
  });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    document.body.appendChild(input).click();
  });
  input.remove();
  return Array.from(input.files ?? [], (file) => async () => {
    // What this browser cannot draw goes as it is: the server reads it, or names its format.
    const bytes = await toJpeg(file, request).catch(() => file);
    return {
      bytes,
      type: bytes.type.startsWith('image/') ? bytes.type : 'application/octet-stream',
    };
  });
};
