import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';

export default defineConfig(({ mode }) => ({
  plugins: [react(), mode === 'production' && compression({ algorithms: ['gzip', 'brotliCompress'] })],
  // The pages' content security policy refuses fonts in data URLs.
  build: { assetsInlineLimit: 0, modulePreload: { polyfill: false } },
  builder: {},
  environments: {
    client: {
      build: {
        outDir: 'dist/pages',
        rolldownOptions: {
          input: {
            console: 'console.html',
            'account-deletion': 'account-deletion.html',
            'widget-panel': 'src/widget/panel/mount-panel.tsx',
          },
          preserveEntrySignatures: 'exports-only',
          // The loader imports the panel by a fixed URL.
          output: { entryFileNames: ({ name }) => (name === 'widget-panel' ? '[name].js' : 'assets/[name]-[hash].js') },
        },
      },
    },
    // The loader is a classic script on other websites, so it shares no chunk and declares no global.
    loader: {
      consumer: 'client',
      build: {
        outDir: 'dist/loader',
        lib: {
          entry: 'src/widget/loader/main.ts',
          formats: ['iife'],
          name: 'inboxWidget',
          fileName: () => 'widget.js',
        },
      },
    },
  },
}));
