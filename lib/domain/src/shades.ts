const classical = 'A1 A2 A3 A3.5 A4 B1 B2 B3 B4 C1 C2 C3 C4 D2 D3 D4'.split(' ');
const middleValues = [2, 3, 4].flatMap((value) =>
  ['L1.5', 'L2.5', 'M1', 'M2', 'M3', 'R1.5', 'R2.5'].map((tab) => `${value}${tab}`),
);

/** The shades on offer. An order may also name any other. */
export const shadeGuides = [
  { name: 'VITA classical', shades: classical },
  { name: '3D-Master', shades: ['1M1', '1M2', ...middleValues, '5M1', '5M2', '5M3'] },
  { name: 'Bleach', shades: ['0M1', '0M2', '0M3', 'BL1', 'BL2', 'BL3', 'BL4'] },
];
