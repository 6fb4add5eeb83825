/** Previews that one install may generate per local day. */
export const DAILY_PREVIEW_LIMIT = 50;

/** Upper bound for the long edge of a stored or uploaded photo. */
export const MAX_PHOTO_EDGE_PX = 1024;

export const MAX_REQUEST_BODY_BYTES = 3 * 1024 * 1024;

/** The server clamps `utcOffsetMinutes` to plus or minus this value. */
export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/** Time after which the server deletes a job and its result. */
export const RESULT_RETENTION_HOURS = 24;

/** Time from the last preview of a local day until the server deletes that day's usage count. */
export const USAGE_RETENTION_HOURS = 48;
