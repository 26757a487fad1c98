import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Makes the production build in a folder outside the checkout and serves it on a free port. */
export async function serveBuild() {
  const { build, preview } = await import('vite');
  const outDir = mkdtempSync(join(tmpdir(), 'midi-player-build-'));
  const config = { logLevel: 'error', build: { outDir } } as const;
  await build(config);
  const server = await preview({ ...config, preview: { host: '127.0.0.1', port: 0 } });
  return {
    url: server.resolvedUrls!.local[0]!,
    async close() {
      await server.close();
      rmSync(outDir, { recursive: true });
    },
  };
}
