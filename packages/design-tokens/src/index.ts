export * from './avatar-colors';
export * from './channel-glyphs';
export * from './colors';
export * from './dimensions';
export * from './typography';
