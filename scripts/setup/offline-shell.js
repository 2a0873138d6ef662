import { join } from 'node:path';

/**
 * Writes the service worker that lets the web app open with no connection. It keeps only the app's own files:
 * what an account has read is the app's to keep, apart from other accounts.
 */
export const writeOfflineShell = async (folder) => {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    swDest: join(folder, 'service-worker.js'),
    globDirectory: folder,
    globPatterns: ['index.html', '**/*.{js,css,ttf,woff2,ico}', 'assets/assets/*.png'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 10 * 2 ** 20,
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    // The page comes from the server whenever that answers, so an upgrade shows on the next load.
    directoryIndex: null,
    runtimeCaching: [
      {
        urlPattern: ({ request }) => request.mode === 'navigate',
        handler: 'NetworkOnly',
        options: { precacheFallback: { fallbackURL: 'index.html' } },
      },
    ],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
};
