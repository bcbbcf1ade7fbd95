// Text lengths count code points.
export const MAX_SURVEY_NAME_LENGTH = 60;
export const MAX_NAME_LENGTH = 80;
export const MAX_MEMO_LENGTH = 1000;
export const MAX_OBSERVER_NAME_LENGTH = 30;

export const MAX_PHOTO_EDGE_PX = 2048;
export const THUMBNAIL_EDGE_PX = 256;

export const COORDINATE_DECIMALS = 6;
export const POSITION_TIMEOUT_MS = 10_000;
