import sharp from 'sharp';
import { dentalArch } from '../stand-ins/arches';
import { asColouredPly } from '../stand-ins/mesh-formats';

async function drawn(name: string, format: 'png' | 'jpeg', svg: string): Promise<File> {
  const bytes = await sharp(Buffer.from(svg)).toFormat(format).toBuffer();
  return new File([new Uint8Array(bytes)], name, { type: `image/${format}` });
}

export function logoPicture(): Promise<File> {
  const wave = (y: number): string => `<path d="M48 ${y}q24-24 48 0t48 0t48 0"/>`;
  return drawn(
    'logo.png',
    'png',
    `<svg width="240" height="240"><circle cx="120" cy="120" r="120" fill="#0f5f73"/>
      <g fill="none" stroke="#fff" stroke-width="13" stroke-linecap="round">${[86, 122, 158].map(wave).join('')}</g></svg>`,
  );
}

/** An incisor seen from the front, with its neck at `y`. */
function incisor(x: number, y: number, width: number, height: number, turn = 0): string {
  return `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${width / 100} ${height / 100})">
    <path d="M0 0C30 0 48 30 50 66C51 88 48 98 36 99Q0 102-36 99C-48 98-51 88-50 66C-48 30-30 0 0 0Z" fill="url(#enamel)" stroke="#8a7352" stroke-opacity=".45" stroke-width=".8"/>
    <ellipse cx="-17" cy="50" rx="7" ry="22" fill="#fff" opacity=".6" filter="url(#soft)"/></g>`;
}

function photograph(name: string, backdrop: string, subject: string): Promise<File> {
  return drawn(
    name,
    'jpeg',
    `<svg width="1200" height="900"><defs>
      <linearGradient id="enamel" x2="0" y2="1"><stop stop-color="#dcc08e"/><stop offset=".5" stop-color="#f3e8d0"/><stop offset=".86" stop-color="#f1ece0"/><stop offset="1" stop-color="#c3cad0"/></linearGradient>
      <linearGradient id="gum" x2="0" y2="1"><stop stop-color="#a8434f"/><stop offset="1" stop-color="#eba3a2"/></linearGradient>
      <filter id="soft" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="4"/></filter>
    </defs><rect width="1200" height="900" fill="${backdrop}"/>${subject}</svg>`,
  );
}

/** The upper front teeth, with a shade tab held against them. */
export function shadePicture(): Promise<File> {
  const teeth = [-1, 1].flatMap((side) => [
    incisor(600 + side * 545, 165, 115, 205),
    incisor(600 + side * 432, 160, 145, 255),
    incisor(600 + side * 283, 205, 162, 232),
    incisor(600 + side * 102, 180, 204, 285),
  ]);
  return photograph(
    'shade.jpg',
    '#24090d',
    `<path d="M0 0H1200V250Q600 440 0 250Z" fill="url(#gum)"/>${teeth.join('')}
    <rect x="668" y="720" width="68" height="200" rx="10" fill="#aeb6bd"/>${incisor(702, 750, 190, 265, 180)}`,
  );
}

/** Two crowns on a plaster model. */
export function crownsPicture(): Promise<File> {
  return photograph(
    'crowns.jpg',
    '#1c2530',
    `<path d="M170 900V690Q600 440 1030 690V900Z" fill="#cdb58a"/><rect y="820" x="120" width="960" height="90" rx="16" fill="#b79e73"/>
    ${incisor(462, 640, 272, 390, 180)}${incisor(738, 640, 272, 390, 180)}`,
  );
}

export function jawScans(): File[] {
  return (['upper', 'lower'] as const).map(
    (jaw) => new File([new Uint8Array(asColouredPly(dentalArch(jaw)))], `${jaw}.ply`),
  );
}
