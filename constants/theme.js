const SHARED_COLORS = {
  transparent: 'transparent',
  tick: '#3182CE',
  accent: '#00CCBB',
  rating: '#F5A623',
  successMark: '#38A169',
  onImage: '#FFFFFF',
  onImageSoft: 'rgba(255, 255, 255, 0.16)',
  imageScrim: '#0B2447',
  scannerBackground: '#16263D',
  qrForeground: '#000000',
  qrBackground: '#FFFFFF',
};

export const PALETTES = {
  light: {
    ...SHARED_COLORS,
    background: '#F7FAFC',
    surface: '#FFFFFF',
    surfaceMuted: '#EDF2F7',
    surfaceRaised: '#FFFFFF',
    border: '#E2E8F0',
    borderStrong: '#8794A7',
    text: '#1A202C',
    textMuted: '#5A677A',
    textDisabled: '#94A1B5',
    primary: '#2B6CB0',
    onPrimary: '#FFFFFF',
    primarySoft: '#E6F2FD',
    success: '#22704A',
    successSoft: '#E3F7EB',
    warning: '#8F4E0A',
    warningSoft: '#FFF3DC',
    danger: '#C53030',
    dangerSoft: '#FEECEC',
    inverse: '#000000',
    onInverse: '#FFFFFF',
    scrim: 'rgba(14, 22, 34, 0.6)',
  },
  dark: {
    ...SHARED_COLORS,
    background: '#0E1622',
    surface: '#182334',
    surfaceMuted: '#223046',
    surfaceRaised: '#34465F',
    border: '#2A3A52',
    borderStrong: '#6B7C95',
    text: '#F1F5FA',
    textMuted: '#A0AEC0',
    textDisabled: '#62728A',
    primary: '#7CBDF5',
    onPrimary: '#0E1622',
    primarySoft: '#1B3552',
    success: '#7BDCA4',
    successSoft: '#153627',
    warning: '#F6C56B',
    warningSoft: '#3A2C12',
    danger: '#FC9A9A',
    dangerSoft: '#43202A',
    inverse: '#FFFFFF',
    onInverse: '#000000',
    scrim: 'rgba(0, 0, 0, 0.66)',
  },
};

/** The foreground and background colour tokens of each status tone. */
export const TONES = {
  neutral: { color: 'textMuted', background: 'surfaceMuted' },
  info: { color: 'primary', background: 'primarySoft' },
  success: { color: 'success', background: 'successSoft' },
  warning: { color: 'warning', background: 'warningSoft' },
  danger: { color: 'danger', background: 'dangerSoft' },
};

export const TICKET_GRADIENT = ['#1A365D', '#2B6CB0', '#0B7F8C'];
export const AVATAR_COLORS = ['#C2492E', '#0B7F77', '#54589E', '#2B6CB0', '#A83A6B', '#8F5A12', '#2F7549'];

/** The opacity at which `imageScrim` keeps `onImage` text at 4.5:1 over a white photo. */
export const IMAGE_SCRIM_OPACITY = 0.62;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { badge: 8, field: 12, button: 14, card: 16, sheet: 24, pill: 999 };
export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const CARD_SHADOW = '0 2px 10px rgba(14, 22, 34, 0.08)';

export const FONT_FAMILIES = { regular: 'Rubik_400Regular', medium: 'Rubik_500Medium', semibold: 'Rubik_600SemiBold' };

export const TYPOGRAPHY = {
  display: { fontSize: 34, lineHeight: 41, fontFamily: FONT_FAMILIES.semibold },
  title: { fontSize: 28, lineHeight: 34, fontFamily: FONT_FAMILIES.semibold },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: FONT_FAMILIES.semibold },
  subheading: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.medium },
  body: { fontSize: 15, lineHeight: 21, fontFamily: FONT_FAMILIES.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular },
  small: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.medium },
};
