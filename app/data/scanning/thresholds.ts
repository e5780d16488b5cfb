// Thresholds of the camera filter. They have not been tuned on a phone.

/** How far a center may lie outside the scan frame, as a fraction of the frame's size. */
export const SCAN_FRAME_TOLERANCE = 0.1;

/** The fraction of `cooldownMs` for which a recorded code must be out of view. */
export const OUT_OF_VIEW_COOLDOWN_FRACTION = 0.5;

/** How long one read counts as "in view". It bridges dropouts and alternating frames. */
export const READ_VALIDITY_MS = 200;

/** How long an unlisted code must be read before it is recorded. */
export const UNLISTED_CONFIRMATION_MS = 300;

/** How long an unlisted code waits after the last listed candidate that it appeared with. */
export const UNLISTED_BESIDE_LISTED_DELAY_MS = 750;

/** The gap between two reads after which a barcode's confirmation starts again. */
export const APPEARANCE_TIMEOUT_MS = 750;

/** How long a tap-to-scan request waits for a barcode. */
export const TAP_SCAN_TIMEOUT_MS = 3000;

/** How often a running camera checks that the JavaScript thread is responsive. */
export const HEARTBEAT_INTERVAL_MS = 100;

/** The gap between heartbeats from which the time counts as a pause. */
export const MIN_STALL_DURATION_MS = 300;

export const MAX_TRACKED_BARCODE_COUNT = 200;
