const MORNING = {
  sky: ['#4A9BDD', '#FDEBD0'],
  sea: ['#7DE8DA', '#12A5B4'],
  ridges: ['#DDBFAE', '#C3987F'],
  sun: '#FFFFFF',
  sand: '#FAE9C8',
};
const NOON = {
  sky: ['#2B6CB0', '#9AD8F2'],
  sea: ['#5FE3D2', '#0A9BB8'],
  ridges: ['#C9B3B0', '#B08D80'],
  sun: '#FFF6DC',
  sand: '#F6E3BF',
};
const REEF = {
  sky: ['#1E5C9E', '#7CC6EE'],
  sea: ['#2FD0CC', '#16609F'],
  ridges: ['#B7A7B5', '#977F86'],
  sun: '#FFFFFF',
  sand: '#F3DFBB',
};
const SUNSET = {
  sky: ['#54589E', '#FFB885'],
  sea: ['#56BFC4', '#1C5C94'],
  ridges: ['#B57C86', '#7E5675'],
  sun: '#FFE9B8',
  sand: '#EFC39B',
};

export const ARTWORK_COLORS = {
  coral: '#FF6B4A',
  yellow: '#FFC93C',
  pink: '#F0508C',
  white: '#FFFFFF',
  navy: '#1A365D',
};
const { coral, yellow, pink, white } = ARTWORK_COLORS;

/** The coordinate system of the artwork. */
export const SCENE_CANVAS = { width: 400, height: 240, horizonY: 148 };

/** Artwork parameters by spot code. `kites` holds the colours of the near and the distant kite. */
export const SCENES = {
  'el-gouna': { ...NOON, peakHeight: 30, sunX: 256, kites: [coral, yellow] },
  'hurghada-magawish': { ...MORNING, peakHeight: 22, sunX: 248, kites: [coral, yellow] },
  'soma-bay': { ...REEF, peakHeight: 37, sunX: 244, kites: [coral, pink] },
  'abu-soma-bay': { ...SUNSET, peakHeight: 34, sunX: 256, kites: [yellow, white] },
  'ras-soma-bay': { ...MORNING, peakHeight: 36, sunX: 248, kites: [coral, pink] },
  safaga: { ...NOON, peakHeight: 47, sunX: 260, kites: [yellow, coral] },
  dahab: { ...SUNSET, peakHeight: 62, sunX: 252, kites: [yellow, coral] },
  'marsa-alam-tulip': { ...REEF, peakHeight: 20, sunX: 252, kites: [coral, pink] },
  'marsa-alam-el-naaba': { ...NOON, peakHeight: 16, sunX: 256, kites: [yellow, white] },
  'lahami-bay': { ...MORNING, peakHeight: 26, sunX: 248, kites: [yellow, coral] },
};
