/** Limits that the form and the server both enforce. */
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_SIGNATURE_BYTES = 1024 * 1024;
export const MAX_JSON_BODY_BYTES = 1024 * 1024;
/** Leaves room in a JSON body for the rule outcomes and one access-log batch. */
export const MAX_CONTENT_BYTES = 700 * 1024;
export const MAX_TEXT_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_STATEMENT_LENGTH = 10_000;
export const MAX_FAMILY_MEMBER_COUNT = 50;
export const MAX_PROCEDURE_COUNT = 200;
export const MAX_ACCESS_LOG_BATCH_SIZE = 50;
