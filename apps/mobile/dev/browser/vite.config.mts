import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// The libraries ship their own browser files under these names.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const LIBRARY_FILES = /react-native-(gesture-handler|reanimated|worklets)\/.*\.js$/;
const APP_FILES = /mobile\/src\/.*\.tsx$/;

function createWorkletsPlugin(filePatterns: RegExp[]): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: filePatterns, code: /worklet|useAnimated|Gesture/ },
      async handler(code, filename) {
        const plugins = ['react-native-worklets/plugin'];
        const result = await transformAsync(code, { filename, configFile: false, plugins });
        return result?.code;
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = { global: 'globalThis', __DEV__: String(mode !== 'production') };
  return {
    root: import.meta.dirname,
    // Vite allows one server per cache, and the journeys can run beside `npm run dev`.
    cacheDir: `../../node_modules/.vite/${mode}`,
    plugins: [createWorkletsPlugin([LIBRARY_FILES, APP_FILES]), react()],
    define,
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        transform: { define },
        // The dependency scan passes app files as TypeScript, which this plugin can't parse.
        plugins: [createWorkletsPlugin([LIBRARY_FILES])],
      },
    },
    server: { host: '127.0.0.1' },
    build: { outDir: '../../build/browser', emptyOutDir: true, chunkSizeWarningLimit: 3000 },
  };
});
