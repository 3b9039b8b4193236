import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  // Relative asset URLs keep the pages working when the server is published under a sub-path.
  base: './',
  plugins: [react()],
  build: { chunkSizeWarningLimit: 1024 },
});
