import { defineConfig, transformWithOxc } from 'vite';

// Libraries publish their browser implementations as `.web.js`. The app's own source has none.
const extensions = ['.web.js', '.web.ts', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];

const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: (code, id) =>
    id.endsWith('.js') && !id.includes('node_modules')
      ? transformWithOxc(code, id, { lang: 'jsx' })
      : null,
};

export default defineConfig(({ mode }) => ({
  root: 'dev/browser',
  plugins: [jsxInJsPlugin],
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } } },
  build: { chunkSizeWarningLimit: 8000, minify: false, reportCompressedSize: false },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: {
      // The script that starts the dev server supplies `target`.
      '/api/': { ws: true, rewrite: path => path.replace(/^\/api/, '') },
    },
  },
}));
