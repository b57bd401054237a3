export const MIN_ZOOM = 3;

/** The tiles stop at zoom 10 and hold no streets, so a closer view would be empty. */
export const MAX_ZOOM = 13;

export const CAMERA_ANIMATION_MS = 500;

/** Half of the 44-point touch target. */
export const PRESS_RADIUS = 22;

/** The marker PNG files hold this many pixels per point. */
export const MARKER_PIXEL_RATIO = 3;

export type FontStack = 'PlusJakartaSans-Medium' | 'PlusJakartaSans-Bold';

/** Latin-1, Latin Extended-A (œ, Ÿ) and general punctuation (’, –). */
export type GlyphRange = '0-255' | '256-511' | '8192-8447';
