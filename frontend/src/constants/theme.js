// Every value of the look, once. LOOK.md says what each is for.

export const COLORS = {
  screen: '#f5f5f5',
  card: '#ffffff',
  line: '#e4e4e8',
  outline: '#8f8f98',
  muted: '#ececef',
  title: '#2c3e50',
  body: '#333333',
  secondary: '#666666',
  onFill: '#ffffff',
  scrim: 'rgba(20, 20, 30, 0.5)',
  mapLand: '#f0ede6',
  mapWater: '#cfe2ee',
};

/** A tone is an `icon` color, a `fill` under white text, a `text` color, and a `tint` behind it. */
export const ACCENTS = {
  parent: { icon: '#9b59b6', fill: '#9b59b6', text: '#8e44ad', tint: '#f4ecf7' },
  staff: { icon: '#3498db', fill: '#2176ae', text: '#2176ae', tint: '#f1f8fd' },
};

export const TONES = {
  success: { icon: '#2ecc71', fill: '#1b7a43', text: '#1b7a43', tint: '#e8f8ef' },
  warning: { icon: '#f39c12', fill: '#9a5b00', text: '#9a5b00', tint: '#fef5e7' },
  danger: { icon: '#e74c3c', fill: '#c0392b', text: '#c0392b', tint: '#fdedec' },
  neutral: {
    icon: COLORS.secondary,
    fill: COLORS.title,
    text: COLORS.secondary,
    tint: COLORS.muted,
  },
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { control: 8, card: 12, pill: 20 };

export const SIZE = { touch: 44, control: 48, sheet: 640 };

export const TAB_BAR = { height: 56, labelSize: 11 };

export const SHADOW = {
  card: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.1)' },
  raised: { boxShadow: '0 1px 8px rgba(0, 0, 0, 0.22)' },
};

export const TYPE = {
  display: { fontSize: 24, fontWeight: '600', color: COLORS.title },
  title: { fontSize: 20, fontWeight: '600', color: COLORS.title },
  heading: { fontSize: 18, fontWeight: '600', color: COLORS.title },
  strong: { fontSize: 16, fontWeight: '600', color: COLORS.title },
  body: { fontSize: 16, color: COLORS.body },
  label: { fontSize: 14, fontWeight: '600', color: COLORS.title },
  note: { fontSize: 14, color: COLORS.secondary },
  caption: { fontSize: 12, color: COLORS.secondary },
};

/** Layouts that most screens need. */
export const LAYOUT = {
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  stack: { gap: SPACE.md },
  tight: { gap: SPACE.xs },
};
