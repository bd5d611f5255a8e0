export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { input: 10, card: 12, sheet: 24, pill: 999 };

export const TOUCH_TARGET_SIZE = 48;
export const ROW_MIN_HEIGHT = 72;
export const FIELD_HEIGHT = 50;
/** The space above a field's outline, which its floating label overlaps. */
export const FIELD_LABEL_OFFSET = 6;
/** Leaves room under the caret for the rest of its field and an error message. */
export const CARET_CLEARANCE = 48;
export const FLOATING_SHADOW = '0 4px 12px rgba(6, 14, 20, 0.28)';
