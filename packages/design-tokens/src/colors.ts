export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#FFFFFF',
  backgroundGrouped: '#F4F5F8',
  surface: '#FFFFFF',
  surfaceMuted: '#EFF1F5',
  border: '#E4E6EC',
  text: '#12141C',
  textSecondary: '#565C6E',
  textTertiary: '#666C7E',
  accent: '#3B4BDB',
  accentText: '#3B4BDB',
  accentSoft: '#EBEDFD',
  onAccent: '#FFFFFF',
  bubbleInbound: '#FFFFFF',
  bubbleOutbound: '#E1E5FF',
  success: '#13733F',
  successSoft: '#E2F5EA',
  warning: '#8F5300',
  warningSoft: '#FFF2D9',
  danger: '#C42B34',
  dangerSoft: '#FDEBEC',
  bot: '#7A35C9',
  botSoft: '#F3EBFD',
  scrim: '#12141C66',
  star: '#E8A317',
  readReceipt: '#3B4BDB',
};

export type ColorRole = keyof typeof lightColors;
export type Colors = Record<ColorRole, string>;

const darkColors: Colors = {
  background: '#0E1016',
  backgroundGrouped: '#0E1016',
  surface: '#191C25',
  surfaceMuted: '#232733',
  border: '#272B37',
  text: '#F1F2F6',
  textSecondary: '#B0B5C5',
  textTertiary: '#9298AB',
  accent: '#5060EE',
  accentText: '#A3ADFF',
  accentSoft: '#20264D',
  onAccent: '#FFFFFF',
  bubbleInbound: '#1E222D',
  bubbleOutbound: '#2A3270',
  success: '#62D495',
  successSoft: '#13301F',
  warning: '#F5BE5E',
  warningSoft: '#36290F',
  danger: '#FF8A90',
  dangerSoft: '#3C191D',
  bot: '#CBA3FA',
  botSoft: '#2D1E44',
  scrim: '#000000A6',
  star: '#F0B232',
  readReceipt: '#5CCBFF',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const channelColors = {
  whatsapp: '#1DAA54',
  messenger: '#0866FF',
  instagram: '#E1306C',
  telegram: '#229ED9',
  webchat: '#3B4BDB',
  other: '#666C7E',
};
