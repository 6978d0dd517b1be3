// Original drawings on a 64 × 64 grid, as SVG markup that serves both the screen and the printer.
// Their colors are fixed, so a child sees the same picture in either theme and on paper.
const INK = '#263238';
const WHITE = '#FFFFFF';
const RED = '#F0625D';
const ORANGE = '#FFA24C';
const YELLOW = '#FFD54F';
const GREEN = '#66C07A';
const BLUE = '#4A90D9';
const SKY = '#A9DFF5';
const PURPLE = '#A98BDB';
const PINK = '#F8A9C0';
const BROWN = '#A9744F';
const GRAY = '#C9D3D8';
const SKIN = '#E2AE7F';
const HAIR = '#5D4037';

function drawPath(data: string, fill = 'none'): string {
  return `<path d="${data}" fill="${fill}"/>`;
}

function drawStroke(data: string, color: string, width = 3): string {
  return `<path d="${data}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

function drawBox(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 2
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

const HEAD = [
  drawCircle(12, 35, 4, SKIN),
  drawCircle(52, 35, 4, SKIN),
  drawCircle(32, 34, 20, SKIN),
  drawPath('M12 30C10 6 54 6 52 30c-6-2-10-6-12-9-7 5-18 7-28 9Z', HAIR),
].join('');
const EYES = drawCircle(25, 33, 1.2, INK) + drawCircle(39, 33, 1.2, INK);
const SMILE = drawPath('M25 43q7 6 14 0');
const TROUSERS = drawPath('M9 10h28l4 46H27l-4-30-4 30H5Z', BLUE) + drawPath('M9 16h28M23 16v5');
const TOILET = [
  drawBox(7, 10, 15, 26, SKY),
  drawBox(5, 7, 19, 5, WHITE),
  drawPath('M7 36h42c0 8-6 12-13 14l3 8H15l2-9c-6-2-10-6-10-13Z', WHITE),
  drawBox(21, 31, 30, 5, BLUE, 2.5),
].join('');
const WHEELS = [17, 47].map(x => drawCircle(x, 47, 6, INK) + drawCircle(x, 47, 3, GRAY)).join('');

const SYMBOL_DRAWINGS = {
  wakeUp: [
    drawStroke('M32 5v6M32 53v6M5 32h6M53 32h6M13 13l4 4M47 47l4 4M13 51l4-4M47 17l4-4', ORANGE),
    drawCircle(32, 32, 16, YELLOW),
    drawCircle(26, 29, 1, INK),
    drawCircle(38, 29, 1, INK),
    drawPath('M26 36q6 6 12 0'),
  ],
  sleep: [
    drawPath('M46 5a10 10 0 1 0 12 14A10 10 0 0 1 46 5Z', YELLOW),
    drawBox(8, 35, 17, 9, WHITE, 4),
    drawCircle(18, 33, 7, SKIN),
    drawPath('M17 32q2 2 4 0'),
    drawPath('M25 33h22q9 0 9 11H25Z', PURPLE),
    drawBox(6, 44, 52, 7, BROWN),
    drawBox(4, 24, 5, 33, BROWN),
    drawBox(55, 37, 5, 20, BROWN),
  ],
  lightsOff: [
    drawBox(12, 7, 40, 50, YELLOW, 6),
    drawBox(24, 17, 16, 30, WHITE, 3),
    drawBox(24, 32, 16, 15, BLUE, 3),
  ],
  toilet: [TOILET],
  wipe: [
    drawPath('M20 10h24c14 0 14 30 0 30H20Z', WHITE),
    drawPath('M31 25v32l6-3 6 3 6-3 6 3V25', WHITE),
    drawPath('M20 10c-15 0-15 30 0 30s15-30 0-30Z', SKY),
    drawPath('M20 19c-5 0-5 12 0 12s5-12 0-12Z', BROWN),
    drawStroke('M36 42h2m4 0h2m4 0h2', BLUE, 2),
  ],
  flush: [
    TOILET,
    drawStroke('M44 17c0-4-6-4-6 0s10 8 12 0-12-13-17-5M44 24v2', BLUE),
    drawBox(10, 16, 8, 4, RED),
  ],
  pantsDown: [TROUSERS, drawPath('M50 16h6v20h5l-8 12-8-12h5Z', ORANGE)],
  pantsUp: [TROUSERS, drawPath('M50 48h6V28h5l-8-12-8 12h5Z', GREEN)],
  washHands: [
    drawPath('M58 7H38q-9 0-9 11h8q0-4 4-4h17Z', GRAY),
    drawStroke('M30 23v7M36 23v7', BLUE),
    drawPath(
      'M5 43l12-6c4-2 8-1 13-1s5 5 0 6h-5l12 1 14-6c5-2 7 3 3 6L38 54c-7 3-15 0-20 1l-9 4Z',
      SKIN
    ),
    drawCircle(17, 27, 4, SKY),
    drawCircle(47, 28, 3.5, SKY),
  ],
  bath: [
    drawPath('M10 32V14c0-8 12-8 12 0'),
    drawPath('M17 18a5 5 0 0 1 10 0Z', GRAY),
    drawCircle(31, 29, 6, WHITE),
    drawCircle(49, 29, 5, WHITE),
    drawCircle(40, 26, 7, WHITE),
    drawCircle(50, 14, 3, SKY),
    drawPath('M7 35h50c0 12-5 18-14 18H21C12 53 7 47 7 35Z', SKY),
    drawBox(4, 31, 56, 5, BLUE, 2.5),
    drawPath('M18 53l-2 5M46 53l2 5'),
  ],
  soap: [
    drawBox(8, 29, 46, 25, PINK, 10),
    drawBox(18, 37, 26, 9, WHITE, 4.5),
    drawCircle(20, 19, 6, SKY),
    drawCircle(35, 11, 4, SKY),
    drawCircle(48, 23, 8, SKY),
  ],
  washHair: [
    HEAD,
    drawPath('M22 35q3 3 6 0M36 35q3 3 6 0'),
    SMILE,
    drawCircle(17, 20, 7, SKY),
    drawCircle(47, 20, 7, SKY),
    drawCircle(26, 14, 8, WHITE),
    drawCircle(38, 14, 8, SKY),
  ],
  towel: [
    drawBox(5, 10, 54, 4, GRAY),
    drawBox(19, 7, 32, 40, ORANGE, 4),
    drawBox(13, 7, 32, 51, YELLOW, 4),
    drawStroke('M15.5 44h27M15.5 50h27', RED),
  ],
  toothbrush: [
    drawBox(37, 19, 20, 13, SKY),
    drawPath('M42 22v10M47 22v10M52 22v10'),
    drawPath('M8 36l24-4h24a3 3 0 0 1 0 6H34L9 44c-6 0-6-7-1-8Z', GREEN),
  ],
  toothpaste: [
    drawPath('M4 20l38 6v16L4 48Z', WHITE),
    drawPath('M16 22l16 2.5v19L16 46Z', RED),
    drawPath('M9 21v26'),
    drawBox(42, 30, 6, 8, GRAY, 1),
    drawPath('M48 31c10-3 14 5 11 16-3-3-2-11-11-10Z', SKY),
  ],
  brushTeeth: [
    HEAD,
    EYES,
    drawPath('M22 41h20c0 11-20 11-20 0Z', WHITE),
    drawBox(31, 41, 10, 5, SKY, 1),
    drawBox(30, 45, 31, 4.5, GREEN),
  ],
  spit: [
    drawPath('M22 33V15q0-8 10-8t10 10h-6q0-4-4-4t-4 3v17Z', GRAY),
    drawStroke('M39 22v6', BLUE),
    drawBox(26, 46, 12, 13, WHITE),
    drawPath('M7 33h50c0 20-50 20-50 0Z', SKY),
  ],
  undress: [
    drawPath('M14 28c0-14 14-16 19-6l-2 6Z', RED),
    drawPath('M28 28c2-20 22-16 22 0Z', BLUE),
    drawPath('M10 30h44l-5 27H15Z', YELLOW),
    drawBox(7, 26, 50, 6, ORANGE),
    drawPath('M22 38l1 13M32 38v13M42 38l-1 13'),
  ],
  underwear: [
    drawPath('M8 20h48v10c-10 2-16 9-17 19H25C24 39 18 32 8 30Z', SKY),
    drawBox(8, 15, 48, 7, BLUE),
  ],
  shirt: [
    drawPath('M23 9c3 7 15 7 18 0l18 10-6 12-7-3v28H18V28l-7 3-6-12Z', RED),
    drawStroke('M20.5 35h23M20.5 44h23', WHITE),
  ],
  socks: [
    drawPath('M38 7h16v30L40 51c-9 6-16-3-10-10l8-9Z', ORANGE),
    drawPath('M19 12h16v30L21 56c-9 6-16-3-10-10l8-9Z', YELLOW),
    drawBox(19, 12, 16, 7, RED, 1),
    drawBox(38, 7, 16, 7, RED, 1),
  ],
  shoes: [
    drawPath('M6 19c6 5 13 4 17-3 6 11 14 15 26 17 7 1 10 5 10 11H6Z', RED),
    drawBox(5, 43, 55, 7, WHITE, 3),
    drawStroke('M26 26l-4 4M32 30l-4 4M38 33l-3 4', WHITE, 2.5),
  ],
  coat: [
    drawPath('M21 16C19 2 45 2 43 16l9 6 8 26-8 2-5-16v24H17V34l-5 16-8-2 8-26Z', GREEN),
    drawPath('M25 15c0-7 14-7 14 0l-7 7Z', YELLOW),
    drawPath('M32 22v36M22 46h5M37 46h5'),
  ],
  pajamas: [
    drawPath('M21 33h22l2 27H34l-2-16-2 16H19Z', BLUE),
    drawPath('M26 5l6 5 6-5 9 4 9 19-7 3-5-11v16H20V20l-5 11-7-3 9-19Z', PURPLE),
    drawPath('M33 16a7 7 0 1 0 6 10 7 7 0 0 1-6-10Z', YELLOW),
  ],
  breakfast: [
    drawStroke('M40 30L54 9', INK, 6),
    drawStroke('M40 30L54 9', GRAY, 2.5),
    drawCircle(17, 28, 5, YELLOW),
    drawCircle(35, 28, 5, YELLOW),
    drawCircle(26, 25, 5, ORANGE),
    drawPath('M6 30h52c0 12-7 18-15 21v4H21v-4C13 48 6 42 6 30Z', BLUE),
  ],
  meal: [
    drawCircle(32, 32, 19, SKY),
    drawCircle(32, 32, 13, WHITE),
    drawCircle(28, 29, 4, GREEN),
    drawCircle(35, 35, 5, ORANGE),
    drawPath('M3 14v10q0 4 3.5 4T10 24V14M6.5 14v37'),
    drawPath('M60 51V13c-6 4-6 14-5 20h5', GRAY),
  ],
  snack: [
    drawPath('M32 20C6 8 2 44 22 56c5 2 7-1 10-1s5 3 10 1C62 44 58 8 32 20Z', RED),
    drawPath('M32 20q0-8-4-12'),
    drawPath('M33 15c1-8 8-10 14-9-1 7-7 10-14 9Z', GREEN),
  ],
  drink: [
    drawPath('M15 16h34l-4 42H19Z', WHITE),
    drawPath('M16.3 29h31.4L45 58H19Z', SKY),
    drawStroke('M33 49l5-41 11-3', RED, 3.5),
  ],
  backpack: [
    drawPath('M25 13c0-10 14-10 14 0'),
    drawBox(7, 34, 50, 18, RED, 4),
    drawBox(13, 12, 38, 46, ORANGE, 11),
    drawBox(20, 35, 24, 17, YELLOW, 4),
    drawPath('M20 41h24M22 23h20'),
  ],
  school: [
    drawBox(4, 31, 56, 26, ORANGE),
    drawPath('M20 57V22L32 11l12 11v35Z', YELLOW),
    drawPath('M32 11V3l9 3-9 3', RED),
    drawCircle(32, 28, 5, WHITE),
    drawBox(27, 42, 10, 15, BLUE),
    drawBox(9, 38, 6, 8, SKY, 1),
    drawBox(49, 38, 6, 8, SKY, 1),
  ],
  bus: [
    drawPath('M7 15h42q4 0 4 4v12l7 3v13H4V18q0-3 3-3Z', YELLOW),
    drawBox(9, 21, 10, 10, SKY),
    drawBox(23, 21, 10, 10, SKY),
    drawBox(37, 21, 11, 10, SKY),
    drawPath('M4 37h56'),
    WHEELS,
  ],
  car: [
    drawPath('M4 47V36q0-4 7-5l7-14h22l9 14q11 1 11 7v9Z', RED),
    drawPath('M21 21h7v10H16ZM33 21h5l6 10H33Z', SKY),
    WHEELS,
  ],
  home: [
    drawBox(12, 29, 40, 28, YELLOW, 1),
    drawPath('M4 31L32 7l28 24Z', RED),
    drawBox(18, 39, 11, 18, BROWN),
    drawBox(35, 38, 11, 10, SKY, 1),
  ],
  list: [
    drawBox(12, 9, 40, 50, WHITE, 4),
    drawBox(23, 5, 18, 8, ORANGE),
    drawStroke('M18 24l3 3 5-6M18 36l3 3 5-6M18 48l3 3 5-6', GREEN),
    drawPath('M32 25h14M32 37h14M32 49h14'),
  ],
  cart: [
    drawCircle(29, 18, 6, RED),
    drawBox(39, 7, 10, 16, GREEN),
    drawPath('M15 21h44l-6 20H20Z', SKY),
    drawPath('M4 12h9l9 36h30M29 26l1 10M38 26v10M47 26l-1 10'),
    drawCircle(26, 54, 4, ORANGE),
    drawCircle(48, 54, 4, ORANGE),
  ],
  pay: [
    drawBox(4, 14, 50, 29, GREEN, 3),
    drawCircle(29, 28, 8, WHITE),
    drawPath('M11 28h3M44 28h3'),
    drawCircle(49, 45, 11, YELLOW),
    drawCircle(49, 45, 6, ORANGE),
  ],
  wait: [
    drawPath('M18 10h28c0 14-5 17-11 22 6 5 11 8 11 22H18c0-14 5-17 11-22-6-5-11-8-11-22Z', SKY),
    drawPath('M22 20h20L32 31ZM20 54l12-12 12 12Z', YELLOW),
    drawBox(13, 5, 38, 6, BROWN),
    drawBox(13, 53, 38, 6, BROWN),
  ],
  chair: [
    drawBox(29, 44, 6, 11, GRAY, 0),
    drawBox(19, 54, 26, 5, GRAY),
    drawBox(18, 6, 28, 32, RED, 8),
    drawBox(14, 35, 36, 10, RED, 4),
    drawBox(9, 26, 8, 16, BLUE, 4),
    drawBox(47, 26, 8, 16, BLUE, 4),
  ],
  cape: [
    drawPath('M25 27h14c10 4 15 18 18 31H7c3-13 8-27 18-31Z', PURPLE),
    drawCircle(32, 18, 12, SKIN),
    drawPath('M20 16c0-15 24-15 24 0-8-1-10-3-12-5-3 3-6 4-12 5Z', HAIR),
    drawPath('M27 19v.5M37 19v.5M29 24q3 2 6 0'),
  ],
  spray: [
    drawPath('M34 22h10c0 7 8 10 8 18v18H26V40c0-8 8-11 8-18Z', SKY),
    drawPath('M24 8h20q5 0 5 6l-4 8H33v-6h-9Z', GREEN),
    drawPath('M30 16l-3 9'),
    drawStroke('M18 9L9 5M17 13H6M18 17l-9 5', BLUE, 2.5),
  ],
  comb: [
    drawStroke(
      'M8 28v16M15 28v16M22 28v16M29 28v16M36 28v16M43 28v16M50 28v16M56 28v16',
      PURPLE,
      4
    ),
    drawBox(5, 18, 54, 12, PURPLE, 5),
  ],
  haircut: [
    drawPath('M21 43L46 5q1 14-20 40Z', GRAY),
    drawPath('M43 43L18 5q-1 14 20 40Z', GRAY),
    drawCircle(20, 49, 9, ORANGE),
    drawCircle(44, 49, 9, ORANGE),
    drawCircle(20, 49, 4, WHITE),
    drawCircle(44, 49, 4, WHITE),
  ],
  mirror: [
    drawBox(28, 40, 8, 20, PINK, 4),
    drawCircle(32, 24, 20, PINK),
    drawCircle(32, 24, 15, SKY),
    drawStroke('M24 25l9-9M29 31l11-11', WHITE),
  ],
  sunglasses: [
    HEAD,
    drawPath('M16 29h13v5c0 7-13 7-13 0ZM35 29h13v5c0 7-13 7-13 0Z', BLUE),
    drawPath('M29 31h6'),
    SMILE,
  ],
  openMouth: [
    HEAD,
    EYES,
    drawPath('M24 41c0-4 16-4 16 0 0 14-16 14-16 0Z', RED),
    drawPath('M25 39.5q7-3 14 0V43H25Z', WHITE),
  ],
  countTeeth: [
    drawCircle(32, 32, 28, SKY),
    drawPath(
      'M32 16c-16-10-22 6-15 18 2 8 2 18 7 18s3-13 8-13 3 13 8 13 5-10 7-18c7-12 1-28-15-18Z',
      WHITE
    ),
    drawPath('M26 25v1M38 25v1M28 31q4 3 8 0'),
  ],
  scale: [
    drawBox(8, 8, 48, 48, GREEN, 10),
    drawPath('M19 19q13-10 26 0l-5 10H24Z', WHITE),
    drawStroke('M32 27l3-8', RED, 2.5),
    drawBox(18, 35, 9, 15, WHITE, 4.5),
    drawBox(37, 35, 9, 15, WHITE, 4.5),
  ],
  stethoscope: [
    drawStroke('M14 8H9v13c0 18 24 18 24 0V8h-5M21 35v8c0 18 28 18 28 0v-6', BLUE, 4),
    drawCircle(49, 30, 9, GRAY),
    drawCircle(49, 30, 4, RED),
    drawCircle(15, 8, 2.5, INK),
    drawCircle(27, 8, 2.5, INK),
  ],
  checkEars: [
    drawPath('M17 24C17 0 53 0 51 26c-1 12-10 14-12 23-3 13-21 11-20-2Z', SKIN),
    drawPath('M26 24c1-13 18-12 17 1M27 28c9 0 8 12 0 13'),
  ],
  book: [
    drawPath('M4 17h56v37H4Z', RED),
    drawPath('M32 16c-7-6-16-6-24-4v36c8-2 17-1 24 4 7-5 16-6 24-4V12c-8-2-17-2-24 4Z', WHITE),
    drawPath('M32 16v36M38 24l12-2M38 32l12-2M38 40l12-2'),
    drawCircle(20, 29, 6, YELLOW),
  ],
  play: [
    drawBox(7, 35, 23, 22, RED),
    drawBox(33, 35, 23, 22, BLUE),
    drawPath('M15 35L32 7l17 28Z', YELLOW),
    drawCircle(18.5, 46, 5, WHITE),
    drawBox(40, 41, 9, 10, WHITE, 1),
  ],
  playground: [
    drawCircle(52, 12, 7, YELLOW),
    drawPath('M8 57V14M20 57V14M8 32h12M8 41h12M8 50h12'),
    drawPath('M8 19h14c14 0 16 30 37 30v7C33 56 33 26 20 26H8Z', RED),
    drawStroke('M4 59h56', GREEN),
  ],
  ball: [
    drawCircle(32, 32, 25, YELLOW),
    drawPath('M32 7C17 17 17 47 32 57 47 47 47 17 32 7Z', RED),
    drawPath('M32 7c15 10 15 40 0 50a25 25 0 0 0 0-50Z', BLUE),
  ],
  draw: [
    drawPath('M10 22l6-14 6 14v34H10Z', RED),
    drawPath('M26 22l6-14 6 14v34H26Z', YELLOW),
    drawPath('M42 22l6-14 6 14v34H42Z', BLUE),
    drawPath('M10 28h12M26 28h12M42 28h12M10 48h12M26 48h12M42 48h12'),
  ],
  tablet: [
    drawBox(4, 12, 56, 40, PURPLE, 6),
    drawBox(10, 17, 44, 30, SKY),
    drawPath('M27 24l13 8-13 8Z', WHITE),
  ],
  music: [
    drawPath('M25 47V16l28-8v33'),
    drawPath('M25 14l28-8v10l-28 8Z', PURPLE),
    drawCircle(17, 48, 8, RED),
    drawCircle(45, 42, 8, ORANGE),
  ],
  headphones: [
    HEAD,
    EYES,
    SMILE,
    drawStroke('M10 30C8 0 56 0 54 30', BLUE, 4),
    drawBox(4, 26, 11, 19, BLUE, 5),
    drawBox(49, 26, 11, 19, BLUE, 5),
  ],
  hug: [drawPath('M32 56C-8 30 14-4 32 19 50-4 72 30 32 56Z', PINK)],
  reward: [
    drawPath('M32 5l8.5 17.5 19 2.5-14 13.5 3.5 19-17-9-17 9 3.5-19L4.5 25l19-2.5Z', YELLOW),
    drawPath('M27 30v1M37 30v1M27 37q5 4 10 0'),
  ],
} satisfies Record<string, string[]>;

export type SymbolId = keyof typeof SYMBOL_DRAWINGS;

export const SYMBOL_IDS = Object.keys(SYMBOL_DRAWINGS) as SymbolId[];

/** A symbol that this release does not know falls back to the star. */
export function resolveSymbolId(symbol: string): SymbolId {
  return SYMBOL_IDS.find(id => id === symbol) ?? 'reward';
}

export function createSymbolSvg(symbol: string): string {
  const shapes = SYMBOL_DRAWINGS[resolveSymbolId(symbol)].join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64"><g stroke="${INK}" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round">${shapes}</g></svg>`;
}
