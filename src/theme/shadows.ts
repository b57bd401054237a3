export const SHADOWS = {
  card: {boxShadow: '0 2px 8px rgba(20, 32, 26, 0.05)'},
  control: {boxShadow: '0 1px 3px rgba(20, 32, 26, 0.16)'},
  floating: {boxShadow: '0 4px 14px rgba(8, 14, 11, 0.2)'},
};

export const SCRIM_COLOR = 'rgba(4, 8, 6, 0.55)';
