export const MAX_MAIL_BYTES = 10 * 1024 * 1024;
export const MAX_MAILS_PER_DAY = 50;
export const MAX_BOOKINGS_PER_MAIL = 20;
export const MAX_SUBJECT_LENGTH = 300;
/** The length of the text that is stored for display. */
export const MAX_TEXT_LENGTH = 30_000;
