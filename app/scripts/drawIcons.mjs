// Draws the images in assets/: a paw with a cross in its pad. Run it after changing the drawing.
import path from 'node:path';
import sharp from 'sharp';

const toe = (x, y, tilt) =>
  `<ellipse cx="${x}" cy="${y}" rx="8" ry="11" transform="rotate(${tilt} ${x} ${y})"/>`;

const PAD =
  'M50 45C39 45 35 53 30 60C25 66 21 70 21 77C21 85 28 89 35 88C41 87 45 86 50 86C55 86 59 87 65 88C72 89 79 85 79 77C79 70 75 66 70 60C65 53 61 45 50 45Z';
const CROSS = 'M46 56h8v7.5h7.5v8H54V79h-8v-7.5h-7.5v-8H46Z';

const paw = (scale) => `
  <g fill="#F0F9E5" transform="translate(50 50) scale(${scale}) translate(-50 -51)">
    ${toe(17, 45, -26)}${toe(38, 25, -9)}${toe(62, 25, 9)}${toe(83, 45, 26)}
    <path fill-rule="evenodd" d="${PAD}${CROSS}"/>
  </g>`;

const ground = (radius) => `<rect width="100" height="100" rx="${radius}" fill="#6A6C51"/>`;

function draw(name, pixels, shapes) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${pixels}" height="${pixels}">${shapes}</svg>`;
  return sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(path.join(import.meta.dirname, '../assets', name));
}

await draw('icon.png', 1024, ground(0) + paw(0.68));
await draw('logo.png', 144, ground(26) + paw(0.72));
// Android masks an adaptive icon down to its middle two thirds.
await draw('mark.png', 1024, paw(0.48));
