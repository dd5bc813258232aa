export * from './avatar-colors';
export * from './channel-glyphs';
export * from './colors';
export * from './dark-shades';
export * from './dimensions';
export * from './typography';
