/** In dp. Larger than Android's touch slop, so that a tap tolerates movement caused by vibration. */
export const SWIPE_ACTIVATION_DISTANCE = 24;
