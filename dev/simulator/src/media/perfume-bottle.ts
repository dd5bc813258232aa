import sharp from 'sharp';
import { z } from 'zod';

export const scentSchema = z.enum(['amber', 'oud', 'rose', 'musk']);
export type Scent = z.infer<typeof scentSchema>;

const palettes = {
  amber: { wall: '#F3E2C7', arch: '#E7C896', table: '#C99F68', liquid: '#F0A93B', shade: '#9A4E12', label: 'AMBER' },
  oud: { wall: '#24343A', arch: '#32494F', table: '#182428', liquid: '#8A4A22', shade: '#2E160B', label: 'ROYAL OUD' },
  rose: { wall: '#F7E3E1', arch: '#EFC6C4', table: '#D9A3A0', liquid: '#F08FA0', shade: '#B03A5B', label: 'TAIF ROSE' },
  musk: { wall: '#E4ECE7', arch: '#CBDDD3', table: '#A9C2B5', liquid: '#FFFBEF', shade: '#D9CFAE', label: 'MUSK' },
};

/** Returns a 1200 × 900 JPEG of a perfume bottle on a table. */
export function drawPerfumeBottle(scent: Scent): Promise<Buffer> {
  const { wall, arch, table, liquid, shade, label } = palettes[scent];
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
      <linearGradient id="liquid" x2="1" y2="1">
        <stop stop-color="${liquid}"/><stop offset="1" stop-color="${shade}"/>
      </linearGradient>
      <linearGradient id="gold">
        <stop stop-color="#A87A2A"/><stop offset=".35" stop-color="#F6DF9B"/><stop offset="1" stop-color="#8C621C"/>
      </linearGradient>
      <filter id="blur" y="-100%" height="300%"><feGaussianBlur stdDeviation="12"/></filter>
      <rect width="1200" height="900" fill="${wall}"/>
      <path d="M310 700V370a290 290 0 0 1 580 0v330z" fill="${arch}"/>
      <rect y="680" width="1200" height="220" fill="${table}"/>
      <ellipse cx="650" cy="768" rx="240" ry="22" opacity=".3" filter="url(#blur)"/>
      <rect x="562" y="290" width="76" height="60" fill="url(#gold)"/>
      <rect x="528" y="176" width="144" height="124" rx="16" fill="url(#gold)"/>
      <rect x="420" y="340" width="360" height="430" rx="48" fill="#FFF" opacity=".45"/>
      <rect x="438" y="366" width="324" height="374" rx="34" fill="url(#liquid)"/>
      <rect x="456" y="392" width="14" height="310" rx="7" fill="#FFF" opacity=".4"/>
      <rect x="496" y="474" width="208" height="160" rx="6" fill="#FFFAF0"/>
      <rect x="506" y="484" width="188" height="140" fill="none" stroke="#B98B3A" stroke-width="2"/>
      <path d="M600 500l13 17-13 17-13-17z" fill="#B98B3A"/>
      <g text-anchor="middle" font-family="Georgia, serif" fill="#3B2A14">
        <text x="600" y="572" font-size="25">${label}</text>
        <text x="600" y="602" font-size="12" letter-spacing="2">EAU DE PARFUM</text>
      </g>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}
