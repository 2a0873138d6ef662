// Draws the app's icons and splash mark into mobile/. Run it after changing the drawing.
import { join } from 'node:path';

import sharp from 'sharp';

import { ROOT } from './setup/run.js';

const BLUE = '#1B64DA';
const FOLDER = join(ROOT, 'mobile');

/** A graduate's cap on a 100 by 100 grid. */
const CAP = `
  <path d="M32 54v11c0 5 8 9 18 9s18-4 18-9V54L50 63z" fill="#BFD8FD"/>
  <path d="M50 28 81 42.5 50 57 19 42.5z" fill="#fff" stroke="#fff" stroke-width="3" stroke-linejoin="round"/>
  <path d="M76.5 47v14" stroke="#FFC259" stroke-width="2.6" stroke-linecap="round"/>
  <circle cx="76.5" cy="64" r="3.6" fill="#FFC259"/>`;

const tile = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${BLUE}"/>${CAP}`;

const PICTURES = [
  { name: 'assets/icon', size: 1024, drawing: tile(0), opaque: true },
  // Android may mask away all but the middle two thirds.
  {
    name: 'assets/icon-foreground',
    size: 1024,
    drawing: `<g transform="translate(15 15) scale(.7)">${CAP}</g>`,
  },
  { name: 'assets/splash', size: 384, drawing: tile(24) },
  { name: 'assets/favicon', size: 96, drawing: tile(24) },
  // For the web app on a home screen.
  { name: 'public/icon-192', size: 192, drawing: tile(0), opaque: true },
  { name: 'public/icon-512', size: 512, drawing: tile(0), opaque: true },
];

for (const { name, size, drawing, opaque } of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">${drawing}</svg>`;
  const picture = sharp(Buffer.from(svg));
  await (opaque ? picture.removeAlpha() : picture).png().toFile(join(FOLDER, `${name}.png`));
}
