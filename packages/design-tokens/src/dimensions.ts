export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, section: 48 };

export const radius = { chip: 6, field: 12, card: 16, bubble: 18, bubbleTail: 6, sheet: 24, pill: 999 };

export const size = { touchTarget: 44, button: 50, avatarRow: 48, avatarHeader: 38, avatarAssignee: 22, icon: 22 };
