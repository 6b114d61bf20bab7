import sharp from 'sharp';

const PLATES = [
  { color: '#D64545', width: 46, height: 380 },
  { color: '#3B74D1', width: 40, height: 380 },
  { color: '#E2B93B', width: 32, height: 380 },
  { color: '#E8ECF1', width: 20, height: 200 },
];
const BAR_Y = 500;

/** Draws a loaded barbell on a lifting platform, as a JPEG. */
export function drawBarbellPhoto(): Promise<Buffer> {
  let plateX = 330;
  const plates = PLATES.map(({ color, width, height }) => {
    plateX -= width + 3;
    const shape = `x="${plateX}" y="${BAR_Y - height / 2}" width="${width}" height="${height}" rx="10"`;
    return `<rect ${shape} fill="${color}"/><rect ${shape} fill="url(#shade)"/>`;
  });
  const half = `
    <ellipse cx="250" cy="694" rx="130" ry="14" opacity=".35"/>
    <rect x="70" y="480" width="280" height="40" rx="6" fill="#B6C0CC"/>
    <rect x="330" y="466" width="24" height="68" rx="5" fill="#D5DCE4"/>
    <rect x="354" y="489" width="247" height="22" fill="#9AA6B5"/>
    <rect x="390" y="489" width="140" height="22" fill="#76828F"/>
    <rect x="152" y="468" width="26" height="64" rx="6" fill="#11161D"/>${plates.join('')}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <radialGradient id="wall" cy=".3" r=".8"><stop stop-color="#33465C"/><stop offset="1" stop-color="#111821"/></radialGradient>
    <linearGradient id="shade" x2="0" y2="1"><stop stop-color="#FFF" stop-opacity=".2"/><stop offset="1" stop-opacity=".4"/></linearGradient>
    <rect width="1200" height="900" fill="url(#wall)"/>
    <rect y="610" width="1200" height="290" fill="#1C2128"/>
    <path d="M430 610h340l150 290H280z" fill="#A97C4B"/>
    <path d="M515 610 440 900M600 610v290M685 610l75 290" stroke="#8B6339" stroke-width="3"/>
    ${half}<g transform="matrix(-1 0 0 1 1200 0)">${half}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
