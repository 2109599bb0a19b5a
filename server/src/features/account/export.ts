import { ZipFile } from 'yazl';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import { spend } from '#server/db/rate-limits.ts';
import { transact } from '#server/events/change.ts';
import type { Download } from '#server/http/handler.ts';

export async function exportAccount(ctx: Context, viewer: Viewer): Promise<Download> {
  await transact(ctx, (change) => spend(change, 'exports', viewer.key));
  const zip = new ZipFile();
  const mtime = new Date(ctx.clock.now());
  for (const feature of ctx.features) {
    for (const [name, data] of Object.entries((await feature.exportData?.(ctx, viewer)) ?? {})) {
      const bytes = data instanceof Uint8Array ? data : JSON.stringify(data, null, 2);
      zip.addBuffer(Buffer.from(bytes), name, { mtime });
    }
  }
  zip.end();
  return { content: zip.outputStream, fileName: 'proximity-data.zip' };
}
