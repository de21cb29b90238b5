import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig } from 'vite';

const projectDirectory = path.resolve(import.meta.dirname, '..');
// React Native libraries ship their browser builds as `.web.js` and JSX in `.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => {
  const server = {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    proxy: {
      '/api': {
        rewrite: (url) => url.replace(/^\/api/, ''),
        target: `http://127.0.0.1:${process.env.API_PORT ?? 8000}`,
        ws: true,
      },
    },
    strictPort: true,
  };
  return {
    build: {
      chunkSizeWarningLimit: 4000,
      emptyOutDir: true,
      outDir: path.join(projectDirectory, 'build/preview'),
      rolldownOptions: { moduleTypes },
    },
    clearScreen: false,
    define: { __DEV__: mode === 'development', global: 'globalThis' },
    optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
    plugins: [react({ babel: { plugins: ['react-native-worklets/plugin'] } })],
    preview: server,
    resolve: {
      alias: { '@': path.join(projectDirectory, 'src'), 'react-native': 'react-native-web' },
      extensions,
    },
    root: import.meta.dirname,
    server,
  };
});
