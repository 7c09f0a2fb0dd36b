import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  // The dev server proxies HTTP requests only, so the page opens Vite's socket directly.
  server: { hmr: { clientPort: Number(process.env.VITE_PORT) || undefined } },
  build: { chunkSizeWarningLimit: 2000 },
});
