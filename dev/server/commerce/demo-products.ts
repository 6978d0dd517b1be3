import type { ProductCategory } from '@steadykin/domain/commerce';

export interface DemoProduct {
  key: string;
  name: string;
  description: string;
  category: ProductCategory;
  priceMinor: number;
  stock: number;
  /** SVG elements on a canvas of 120 by 120. */
  drawing: string;
}

const TEAL = '#006B7A';
const AQUA = '#5CC3D6';
const GOLD = '#F2B544';
const CORAL = '#E8806F';
const GREEN = '#5BAE85';
const NAVY = '#2D3250';
const WHITE = '#FFFFFF';
const WOOD = '#D9AE7B';

function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 4
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

function drawShape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

function drawLine(path: string, stroke: string, width = 3): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export const DEMO_PRODUCTS: DemoProduct[] = [
  {
    key: 'visual-timer',
    name: 'Visual timer',
    category: 'tools',
    priceMinor: 2400,
    stock: 200,
    description:
      'A silent 60-minute timer. The colored disk shrinks, so your child can see how much time is left.',
    drawing: [
      drawRect(24, 24, 72, 72, TEAL, 16),
      drawCircle(60, 60, 28, WHITE),
      drawShape('M60 60V36a24 24 0 1 1-20.8 36Z', CORAL),
      drawCircle(60, 60, 5, NAVY),
    ].join(''),
  },
  {
    key: 'first-then-board',
    name: 'First and then board',
    category: 'visual_supports',
    priceMinor: 1250,
    stock: 200,
    description:
      'A wipe-clean board with two spaces and 24 picture cards. Shows what happens now and what comes next.',
    drawing: [
      drawRect(14, 34, 92, 54, TEAL, 8),
      drawRect(20, 44, 32, 34, WHITE),
      drawRect(68, 44, 32, 34, WHITE),
      drawCircle(36, 61, 9, GOLD),
      drawShape('M84 51l11 19H73Z', CORAL),
      drawLine('M58 56l5 5-5 5', WHITE),
    ].join(''),
  },
  {
    key: 'calm-corner-kit',
    name: 'Calm corner kit',
    category: 'sensory_kits',
    priceMinor: 3900,
    stock: 60,
    description:
      'A fabric basket with a squeeze ball, a glitter tube, a soft brush and five breathing cards. For ages 3 and up.',
    drawing: [
      drawCircle(42, 54, 14, CORAL),
      drawRect(58, 24, 12, 44, AQUA, 6),
      drawRect(73, 38, 18, 28, WHITE),
      drawShape('M22 60h76l-8 36H30Z', TEAL),
      drawRect(50, 70, 20, 7, WHITE),
    ].join(''),
  },
  {
    key: 'stacking-rings',
    name: 'Wooden stacking rings',
    category: 'toys',
    priceMinor: 1800,
    stock: 80,
    description:
      'Four smooth rings on a steady base, to stack, sort or spin. No lights and no sounds.',
    drawing: [
      drawRect(56, 26, 8, 66, WOOD),
      drawRect(26, 80, 68, 15, TEAL, 8),
      drawRect(33, 65, 54, 15, GREEN, 8),
      drawRect(40, 50, 40, 15, GOLD, 8),
      drawRect(46, 35, 28, 15, CORAL, 8),
    ].join(''),
  },
  {
    key: 'feelings-cards',
    name: 'Feelings cards',
    category: 'educational',
    priceMinor: 1400,
    stock: 90,
    description:
      'Thirty cards that name a feeling on one side and show how it can feel in the body on the other.',
    drawing: [
      drawRect(24, 22, 52, 66, TEAL, 7),
      drawRect(42, 32, 54, 68, WHITE, 7),
      drawCircle(69, 60, 18, GOLD),
      drawCircle(63, 56, 2, NAVY),
      drawCircle(75, 56, 2, NAVY),
      drawLine('M61 65q8 8 16 0', NAVY, 2),
      drawLine('M57 88h24', AQUA),
    ].join(''),
  },
  {
    key: 'ear-defenders',
    name: 'Ear defenders',
    category: 'tools',
    priceMinor: 2900,
    stock: 45,
    description:
      'Padded cups that soften loud places. The band adjusts for ages 3 to 12 and folds to fit a bag.',
    drawing: [
      drawLine('M32 66V56a28 28 0 0 1 56 0v10', NAVY, 7),
      drawRect(20, 58, 20, 36, TEAL, 10),
      drawRect(80, 58, 20, 36, TEAL, 10),
      drawRect(36, 56, 9, 40, AQUA),
      drawRect(75, 56, 9, 40, AQUA),
    ].join(''),
  },
  {
    key: 'routine-strip',
    name: 'Daily routine strip',
    category: 'visual_supports',
    priceMinor: 1950,
    stock: 70,
    description:
      'A hanging strip with 40 hook-and-loop pictures for mornings, school days and bedtime.',
    drawing: [
      drawLine('M50 22l10-10 10 10', NAVY, 2),
      drawRect(42, 20, 36, 86, TEAL, 6),
      drawRect(48, 26, 24, 22, WHITE),
      drawRect(48, 52, 24, 22, WHITE),
      drawRect(48, 78, 24, 22, WHITE),
      drawCircle(60, 37, 6, GOLD),
      drawRect(54, 57, 12, 12, GREEN, 2),
      drawShape('M60 82l7 13H53Z', CORAL),
    ].join(''),
  },
  {
    key: 'liquid-tubes',
    name: 'Liquid motion tubes',
    category: 'sensory_kits',
    priceMinor: 1600,
    stock: 3,
    description:
      'Three sealed tubes of slow, falling color. Turn one over and watch for about two minutes.',
    drawing: [
      drawRect(24, 24, 20, 72, AQUA, 8),
      drawRect(50, 24, 20, 72, CORAL, 8),
      drawRect(76, 24, 20, 72, GOLD, 8),
      drawCircle(34, 44, 4, WHITE),
      drawCircle(33, 62, 3, WHITE),
      drawCircle(60, 56, 5, WHITE),
      drawCircle(61, 78, 3, WHITE),
      drawCircle(86, 40, 3, WHITE),
      drawCircle(86, 72, 5, WHITE),
    ].join(''),
  },
  {
    key: 'wooden-train',
    name: 'Wooden train',
    category: 'toys',
    priceMinor: 2200,
    stock: 35,
    description: 'A chunky engine with quiet rubber wheels that spin freely. For ages 3 and up.',
    drawing: [
      drawRect(22, 54, 54, 26, TEAL, 8),
      drawRect(64, 36, 32, 44, CORAL),
      drawRect(60, 30, 40, 8, NAVY),
      drawRect(72, 44, 16, 14, WHITE, 2),
      drawRect(32, 38, 12, 18, GOLD, 2),
      drawCircle(40, 84, 11, NAVY),
      drawCircle(80, 84, 11, NAVY),
      drawCircle(40, 84, 4, WOOD),
      drawCircle(80, 84, 4, WOOD),
    ].join(''),
  },
  {
    key: 'counting-frame',
    name: 'Counting frame',
    category: 'educational',
    priceMinor: 1700,
    stock: 40,
    description: 'Large beads that slide on fixed rods, for counting, patterns and taking turns.',
    drawing: [
      drawLine('M24 96V28h72v68', WOOD, 6),
      drawLine('M27 45h66M27 63h66M27 81h66', NAVY, 2),
      drawCircle(36, 45, 6, CORAL),
      drawCircle(84, 45, 6, CORAL),
      drawCircle(36, 63, 6, TEAL),
      drawCircle(48, 63, 6, TEAL),
      drawCircle(84, 63, 6, TEAL),
      drawCircle(36, 81, 6, GOLD),
      drawCircle(48, 81, 6, GOLD),
      drawCircle(60, 81, 6, GOLD),
    ].join(''),
  },
  {
    key: 'three-sided-toothbrush',
    name: 'Three-sided toothbrush',
    category: 'tools',
    priceMinor: 900,
    stock: 120,
    description:
      'Very soft bristles clean three sides of a tooth at once, so brushing can be shorter. Comes with a cup.',
    drawing: [
      drawLine('M56 80L68 22', CORAL, 7),
      drawLine('M72 24l9 2M71 30l9 2M70 36l9 2', WHITE, 4),
      drawShape('M38 58h44l-5 42H43Z', TEAL),
      drawLine('M42 72h36', AQUA, 4),
    ].join(''),
  },
  {
    key: 'communication-ring',
    name: 'Picture cards on a ring',
    category: 'visual_supports',
    priceMinor: 1100,
    stock: 100,
    description:
      'Twenty pocket-size cards such as help, break, drink and too loud. Clips to a bag or belt loop.',
    drawing: [
      drawRect(28, 46, 44, 52, GOLD, 6),
      drawRect(44, 40, 48, 56, WHITE, 6),
      drawLine('M56 48a14 14 0 1 0-8-2', NAVY),
      drawShape('M68 54c7 9 11 14 11 19a11 11 0 0 1-22 0c0-5 4-10 11-19Z', AQUA),
    ].join(''),
  },
  {
    key: 'texture-balls',
    name: 'Texture ball set',
    category: 'sensory_kits',
    priceMinor: 1500,
    stock: 55,
    description: 'Three washable balls to squeeze and roll: one ridged, one bumpy and one smooth.',
    drawing: [
      drawCircle(60, 42, 20, GOLD),
      drawCircle(39, 78, 20, TEAL),
      drawCircle(81, 78, 20, CORAL),
      drawLine('M27 70h24M24 78h30M27 86h24', AQUA),
      drawCircle(75, 72, 3, WHITE),
      drawCircle(88, 74, 3, WHITE),
      drawCircle(80, 85, 3, WHITE),
    ].join(''),
  },
  {
    key: 'spinning-top',
    name: 'Spinning top',
    category: 'toys',
    priceMinor: 800,
    stock: 0,
    description: 'A wide wooden top that is easy to start and spins for a long time.',
    drawing: [
      drawRect(56, 22, 8, 24, WOOD),
      drawShape('M24 60q36-36 72 0Z', CORAL),
      drawShape('M24 60h72L60 98Z', TEAL),
      drawRect(22, 56, 76, 9, GOLD),
    ].join(''),
  },
  {
    key: 'story-book',
    name: 'My first visits book',
    category: 'educational',
    priceMinor: 1300,
    stock: 65,
    description:
      'Short picture stories that show what happens at the dentist, the barber and the airport.',
    drawing: [
      drawRect(16, 36, 88, 54, TEAL),
      drawShape('M21 32q22-5 38 4v50q-16-8-38-3Z', WHITE),
      drawShape('M99 32q-22-5-38 4v50q16-8 38-3Z', WHITE),
      drawShape('M30 70V56l10-10 10 10v14Z', CORAL),
      drawLine('M69 48h22M69 58h22M69 68h14', AQUA),
    ].join(''),
  },
  {
    key: 'night-light',
    name: 'Dimmable night light',
    category: 'tools',
    priceMinor: 2100,
    stock: 30,
    description:
      'A warm, steady glow with no flicker. Tap to dim it. Charges with the included cable.',
    drawing: [
      drawCircle(60, 54, 32, WHITE),
      drawShape('M66 32a22 22 0 1 0 15 32 19 19 0 0 1-15-32Z', GOLD),
      drawRect(38, 82, 44, 14, TEAL, 6),
    ].join(''),
  },
  {
    key: 'week-calendar',
    name: 'Magnetic week calendar',
    category: 'visual_supports',
    priceMinor: 2600,
    stock: 25,
    description:
      'Shows school days, home days and changes of plan. Includes 60 magnets for ages 6 and up.',
    drawing: [
      drawRect(20, 28, 80, 66, WHITE, 8),
      drawRect(20, 28, 80, 16, TEAL, 6),
      drawRect(28, 52, 16, 14, GOLD),
      drawRect(52, 52, 16, 14, AQUA),
      drawRect(76, 52, 16, 14, AQUA),
      drawRect(28, 72, 16, 14, GREEN),
      drawRect(52, 72, 16, 14, CORAL),
      drawLine('M38 22v12M82 22v12', NAVY, 4),
    ].join(''),
  },
  {
    key: 'travel-pouch',
    name: 'Travel sensory pouch',
    category: 'sensory_kits',
    priceMinor: 2300,
    stock: 50,
    description:
      'A zip pouch with tinted glasses, a stretch band and two quiet fidgets for waiting rooms and trips.',
    drawing: [
      drawLine('M46 42v-8q14-14 28 0v8', NAVY, 4),
      drawRect(22, 40, 76, 54, TEAL, 14),
      drawLine('M30 53h56v9', GOLD),
      drawCircle(48, 74, 9, AQUA),
      drawCircle(72, 74, 9, AQUA),
      drawLine('M56 72h8', AQUA),
    ].join(''),
  },
  {
    key: 'rainbow-arches',
    name: 'Rainbow arches',
    category: 'toys',
    priceMinor: 2700,
    stock: 28,
    description:
      'Nesting wooden arches to line up, balance or turn into tunnels. There is no wrong way to play.',
    drawing: [
      drawLine('M22 82a38 38 0 0 1 76 0', CORAL, 9),
      drawLine('M33 82a27 27 0 0 1 54 0', GOLD, 9),
      drawLine('M44 82a16 16 0 0 1 32 0', TEAL, 9),
    ].join(''),
  },
  {
    key: 'shape-sorter',
    name: 'Shape sorting tray',
    category: 'educational',
    priceMinor: 1900,
    stock: 42,
    description:
      'Twelve thick pieces to match by shape or color, in a tray that shows when the task is done.',
    drawing: [
      drawRect(22, 22, 76, 76, WOOD, 10),
      drawCircle(43, 43, 12, CORAL),
      drawRect(66, 32, 22, 22, TEAL),
      drawShape('M43 65l13 23H30Z', WHITE),
      drawShape('M77 63l13 13-13 13-13-13Z', NAVY),
    ].join(''),
  },
];
