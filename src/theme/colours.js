const BLUE = '#2b5199';
const MINT = '#8fe8cc';

export const lightColours = {
  ground: '#f1f4f9',
  surface: '#ffffff',
  text: '#1a2030',
  quiet: '#566078',
  outline: '#78829a',
  hairline: '#e1e6f0',
  pressed: 'rgba(43, 81, 153, 0.1)',
  primary: BLUE,
  onPrimary: '#ffffff',
  tint: '#dce5f9',
  chip: '#f1f4f9',
  bar: BLUE,
  onBar: '#ffffff',
  quietOnBar: '#d3def6',
  accent: MINT,
  onAccent: '#0b3d2e',
  notice: '#232938',
  onNotice: '#ffffff',
  // Amber, since nothing in Furlong is red.
  caution: '#8f4d00',
  backdrop: 'rgba(16, 20, 28, 0.5)',
};

export const darkColours = {
  ...lightColours,
  ground: '#10141c',
  surface: '#1c222e',
  text: '#eef1f7',
  quiet: '#a6b0c5',
  outline: '#7f8aa3',
  hairline: '#2e3647',
  pressed: 'rgba(172, 198, 255, 0.12)',
  primary: '#acc6ff',
  onPrimary: '#10264f',
  tint: '#293854',
  chip: '#2b3345',
  bar: '#1a2845',
  quietOnBar: '#a6b0c5',
  notice: '#39435a',
  caution: '#f5bd6e',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};
