// Draws the app's icon, splash mark and favicon: a House's doorway with a route running through it.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ORANGE = '#FF7A33';
const INK = '#111111';
const DOORWAY = 'M24 1C29 6 44 10 44 25V42a5 5 0 0 1-5 5H9a5 5 0 0 1-5-5V25C4 10 19 6 24 1Z';
const ROUTE = 'M13 40H29a4.6 4.6 0 0 0 0-9.2H20a4.2 4.2 0 0 1 0-8.4H24';

function picture({ ground = 'none', door = INK, route = ORANGE, margin = 0 }): Buffer {
  const side = 48 + 2 * margin;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 ${side} ${side}">
    <rect width="${side}" height="${side}" fill="${ground}"/>
    <g transform="translate(${margin} ${margin})">
      <path d="${DOORWAY}" fill="${door}"/>
      <path d="${ROUTE}" fill="none" stroke="${route}" stroke-width="3.6" stroke-linecap="round"/>
      <circle cx="30.5" cy="22.4" r="3.2" fill="#FFFFFF"/>
    </g>
  </svg>`);
}

const asset = (name: string) => fileURLToPath(new URL(`../mobile/assets/${name}.png`, import.meta.url));
const mark = picture({ door: ORANGE, route: INK, margin: 12 });

// The App Store refuses an icon with an alpha channel; Android crops its icons to the middle two thirds.
await sharp(picture({ ground: ORANGE, margin: 13 }))
  .removeAlpha()
  .toFile(asset('icon'));
await sharp(picture({ margin: 28 })).toFile(asset('adaptive-icon'));
await sharp(mark).toFile(asset('splash'));
await sharp(picture({ door: ORANGE, route: INK }))
  .resize(192)
  .toFile(asset('mark'));
