/** A route is on a lane wherever it runs within this distance of a lane segment. */
export const LANE_MATCH_DISTANCE_M = 15;

export const MAX_ROUTE_OPTION_COUNT = 3;
/** Longest straight-line distance from origin to destination that `POST /routes` accepts. */
export const MAX_TRIP_DISTANCE_M = 150_000;
/** An origin or destination farther than this from every rideable way gives no route. */
export const MAX_SNAP_DISTANCE_M = 500;
export const MAX_POLYLINE_LENGTH = 80_000;

export const SEARCH_QUERY_LENGTH = { min: 2, max: 200 } as const;

export const POINT_NAME_LENGTH = { min: 2, max: 80 } as const;
export const POINT_ADDRESS_LENGTH = { min: 0, max: 200 } as const;
export const POINT_HOURS_LENGTH = { min: 0, max: 200 } as const;
export const POINT_NOTES_LENGTH = { min: 0, max: 500 } as const;
export const REPORT_COMMENT_LENGTH = { min: 0, max: 300 } as const;
export const BUSINESS_MESSAGE_LENGTH = { min: 0, max: 2000 } as const;
export const THREAD_SUBJECT_LENGTH = { min: 1, max: 120 } as const;
export const THREAD_MESSAGE_LENGTH = { min: 10, max: 2000 } as const;
export const DISPLAY_NAME_LENGTH = { min: 1, max: 50 } as const;
export const DECISION_REASON_LENGTH = { min: 1, max: 300 } as const;

export const DUPLICATE_DISTANCE_M = 30;
export const MAX_PENDING_SUBMISSION_COUNT = 20;
export const STATION_STATUS_MAX_AGE_MS = 15 * 60_000;
