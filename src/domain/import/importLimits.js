const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_MEGABYTES = 10;
export const MAX_UNPACKED_MEGABYTES = 100;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE;
export const MAX_ROW_COUNT = 20_000;

/** The header must be among this many first rows. */
export const MAX_HEADER_ROW_NUMBER = 50;
