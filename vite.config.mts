import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// Libraries ship their browser variants as `.web.*` files.
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.jsx',
  '.json',
];

/** Also applied by Storybook, which ignores the `build` section of this file. */
export const BUNDLER_OPTIONS = {
  // react-native-toast-message publishes JSX in .js files.
  moduleTypes: { '.js': 'jsx' },
  checks: { bundlerTimings: false, moduleLevelDirective: false },
} as const;

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Reanimated reads hook dependencies from the closure metadata that this Babel plugin emits. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: /^(?!.*node_modules).*\.tsx?$|node_modules\/react-native-(gesture-handler|reanimated|worklets)\/.*\.js$/,
        code: /worklet|react-native-reanimated|react-native-gesture-handler/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: resolvePath('dev'),
  // Vite allows one dev server for each cache directory, so the e2e server sets its own.
  cacheDir: process.env.PREVIEW_CACHE_DIRECTORY,
  plugins: [createWorkletsPlugin()],
  server: { host: '127.0.0.1' },
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  },
  resolve: {
    alias: [
      { find: /^@app\//, replacement: resolvePath('app/') },
      { find: /^react-native$/, replacement: 'react-native-web' },
    ],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      ...BUNDLER_OPTIONS,
      resolve: { extensions: EXTENSIONS },
      plugins: [createWorkletsPlugin()],
    },
  },
  build: {
    outDir: resolvePath('build/preview'),
    emptyOutDir: true,
    rolldownOptions: {
      ...BUNDLER_OPTIONS,
      input: [resolvePath('dev/index.html'), resolvePath('dev/phone.html')],
    },
  },
}));
