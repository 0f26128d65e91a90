import { readFileSync, writeFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';

import { LIGHT_PALETTE } from '@/theme/palette';

const OUTPUT_DIRECTORY = 'assets/images';

/** All artwork is in a 200 × 200 coordinate system. */
const MASCOT = readFileSync(`${OUTPUT_DIRECTORY}/mascot.svg`, 'utf8');
const BACKGROUND = `<rect width="200" height="200" fill="${LIGHT_PALETTE.tones.primary.fill}"/>`;
/** The mascot's hard hat with the cross cut out, for icons that Android draws from the alpha channel alone. */
const HELMET_SILHOUETTE = `
  <g fill="white" transform="translate(0 48)">
    <path fill-rule="evenodd" d="M42.5 66C46 35 69 16 100 16s54 19 57.5 50zM94.5 28h11v10h10v11h-10v10h-11V49h-10V38h10z"/>
    <rect x="30" y="71" width="140" height="15" rx="7.5"/>
  </g>`;

function scaleAroundCenter(artwork: string, scale: number): string {
  return `<g transform="translate(100 100) scale(${scale}) translate(-100 -102)">${artwork}</g>`;
}

function writePng(name: string, size: number, artwork: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 200 200">${artwork}</svg>`;
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.png`, new Resvg(svg).render().asPng());
}

writePng('icon', 1024, BACKGROUND + scaleAroundCenter(MASCOT, 0.84));
writePng('adaptive-icon', 1024, scaleAroundCenter(MASCOT, 0.58));
writePng('monochrome-icon', 1024, scaleAroundCenter(HELMET_SILHOUETTE, 0.7));
writePng('notification-icon', 96, scaleAroundCenter(HELMET_SILHOUETTE, 1.3));
writePng('splash', 800, scaleAroundCenter(MASCOT, 0.9));
