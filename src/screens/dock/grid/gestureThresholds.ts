/** In dp. Larger than Android's touch slop, so that a finger that slips on a bumpy road still taps. */
export const SWIPE_ACTIVATION_DISTANCE = 24;
