import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { defineConfig } from 'vite';

const root = import.meta.dirname;
const pagePaths = readdirSync(root)
  .map(name => join(root, name, 'index.html'))
  .filter(existsSync);

/** Covers keep a stable path, `<slug>/cover.png`, because game records link to them. */
function getAssetFileName({ names }) {
  const slug = names[0]?.match(/^cover-(.+)\.png$/)?.[1];
  return slug ? `${slug}/cover.png` : 'assets/[name]-[hash][extname]';
}

export default defineConfig({
  root,
  base: './',
  // The default directory belongs to the app's preview, which can run at the same time.
  cacheDir: '../node_modules/.vite-games',
  build: {
    target: ['safari15', 'chrome90'],
    // Phaser is one chunk, which all games share.
    chunkSizeWarningLimit: 1700,
    rolldownOptions: { input: pagePaths, output: { assetFileNames: getAssetFileName } },
  },
});
