import sharp from 'sharp';

// Draws the app's icons into assets/: a ring on its way round a flag.

const BLUE = '#2b5199';
const MINT = '#8fe8cc';

const mark = (arcColour) => `
  <g fill="none" stroke-width="10" stroke-linecap="round">
    <circle r="44" stroke="#fff" opacity="0.22"/>
    <path d="M0 -44 A44 44 0 1 1 -44 0" stroke="${arcColour}"/>
  </g>
  <path d="M-13 22 V-18 H18 L11 -8 L18 2 H-13" fill="#fff" stroke="#fff" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>`;

function draw(name, { size, extent, background, arcColour = MINT }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-extent} ${-extent} ${2 * extent} ${2 * extent}">${mark(arcColour)}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(`assets/${name}.png`);
}

await draw('icon', { size: 1024, extent: 72, background: BLUE });
await draw('adaptive-icon', { size: 1024, extent: 104 });
await draw('mark', { size: 560, extent: 52 });
await draw('notification-icon', { size: 96, extent: 54, arcColour: '#fff' });
