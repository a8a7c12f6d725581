/** In dp. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

/** In dp. */
export const CORNER_RADIUS = { control: 12, tile: 16, dialog: 24 };

/** In dp: the top bar's height, and the smallest size of any control. */
export const CONTROL_SIZE = 56;

/** In dp. */
export const ICON_SIZE = { small: 20, row: 24, bar: 30, large: 36 };

/** In dp. Set-up screens stay this narrow in landscape and on tablets, so that a row's title and value stay close. */
export const MAX_CONTENT_WIDTH = 720;

export const CONTENT_COLUMN_STYLE = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;

/** In dp: the largest width of a dialog or a notice. */
export const MAX_POPUP_WIDTH = 560;

export const DISABLED_OPACITY = 0.45;

/** In screens: a long list renders the visible rows, and two screens of rows above and below them. */
export const LIST_WINDOW_SIZE = 5;
