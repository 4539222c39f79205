import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// The libraries ship their own browser files under these names.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: [/react-native-(gesture-handler|reanimated|worklets)\/.*\.js$/, /mobile\/src\/.*\.tsx$/],
      code: /worklet|useAnimated|Gesture/,
    },
    async handler(code, filename) {
      const plugins = ['react-native-worklets/plugin'];
      return (await transformAsync(code, { filename, configFile: false, babelrc: false, plugins }))
        ?.code;
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = { global: 'globalThis', __DEV__: String(mode !== 'production') };
  return {
    root: import.meta.dirname,
    plugins: [worklets, react()],
    define,
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, transform: { define }, plugins: [worklets] },
    },
    server: { host: '127.0.0.1' },
    build: { outDir: '../../build/browser', emptyOutDir: true, chunkSizeWarningLimit: 3000 },
  };
});
