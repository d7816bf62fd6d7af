/** Vector data of the mascot, shared by the in-app component and the icon renderer. */
export const MASCOT_VIEW_BOX = { x: -100, y: -125, width: 200, height: 220 } as const;

export const MASCOT_PATHS = {
  body: 'M0-36C36-36 58-14 58 14C58 46 26 60 10 72C5 77 8 86 16 90C2 92-6 82-9 72C-26 60-58 46-58 14C-58-14-36-36 0-36Z',
  leaf: 'M0-20C-30-34-26-72 0-90C26-72 30-34 0-20Z',
  leafVeins: 'M0 4V-72M0-38l-11-11M0-38l11-11M0-54l-8-9M0-54l8-9',
  smile: 'M-10 25Q0 37 10 25',
} as const;

export const MASCOT_COLORS = {
  bodyHighlight: '#F0559A',
  bodyShadow: '#A01463',
  leafVeins: '#B8246F',
  face: '#2A0A22',
  eyeHighlight: '#FFFFFF',
  cheek: '#FF9CC6',
} as const;

/** In growth order. Paint in reverse, so that the first leaf is in front. */
export const MASCOT_LEAVES = [
  { transform: 'translate(0 -28) scale(1.05)', color: '#6FDC8C' },
  { transform: 'translate(0 -28) rotate(-36) scale(0.9)', color: '#45B866' },
  { transform: 'translate(0 -28) rotate(36) scale(0.9)', color: '#45B866' },
  { transform: 'translate(0 -28) rotate(-66) scale(0.66)', color: '#45B866' },
  { transform: 'translate(0 -28) rotate(66) scale(0.66)', color: '#45B866' },
] as const;

export const MASCOT_FACE = {
  eyes: [-20, 20].map((cx) => ({ cx, cy: 10, rx: 6, ry: 7.5 })),
  eyeHighlights: [-18, 22].map((cx) => ({ cx, cy: 7, r: 2.2 })),
  cheeks: [-35, 35].map((cx) => ({ cx, cy: 25, rx: 8, ry: 5 })),
} as const;
