import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const USES_WORKLETS = /react-native-(reanimated|gesture-handler|worklets)|['"]worklet['"]/;
const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

// Without this the build succeeds and animations never move.
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    const [filename = id] = id.split('?');
    const ours = /\.[jt]sx?$/.test(filename) && !filename.includes('/node_modules/');
    if (!ours || !USES_WORKLETS.test(code)) return null;
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['typescript', 'jsx'] },
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};

export default defineConfig(({ mode }) => ({
  root: here('web'),
  base: './',
  plugins: [worklets],
  assetsInclude: ['**/*.sf2', '**/*.mid'],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  server: { host: 'localhost', port: Number(process.env.PORT ?? 5173) },
  resolve: {
    extensions,
    alias: [
      // The icon package asks for expo-font, whose native core breaks the build.
      { find: /^expo-font$/, replacement: here('web/empty.ts') },
      {
        find: /^@sqlite\.org\/sqlite-wasm\/sqlite3\.wasm$/,
        replacement: '@sqlite.org/sqlite-wasm/sqlite3.wasm?url',
      },
      { find: /^react-native$/, replacement: 'react-native-web' },
    ],
  },
  // shimMissingExports: react-native-audio-api re-exports a type as a value.
  optimizeDeps: {
    exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
    rolldownOptions: { shimMissingExports: true, resolve: { extensions } },
  },
  oxc: { jsx: { runtime: 'automatic' } },
  worker: { format: 'es' },
  build: {
    outDir: here('dist'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { shimMissingExports: true, checks: { moduleLevelDirective: false } },
  },
}));
