const KB = 1024;
const MB = 1024 * KB;

/** A longer value opens with this many bytes and "Load full". */
export const PREVIEW_BYTE_COUNT = MB;

/**
 * A native text field lays out all of its text at once, so a longer value is
 * read-only. It also bounds the text that indentation or escapes make longer.
 */
export const MAX_EDITABLE_BYTE_COUNT = MB;

/** Longer JSON is validated on Save, since each keystroke would parse all of it. */
export const MAX_LIVE_VALIDATED_LENGTH = 32 * KB;

/** "Load full" is not offered above this size. */
export const MAX_LOADED_BYTE_COUNT = 32 * MB;

/** Android passes clipboard text through a buffer of 1 MB. */
export const MAX_COPIED_BYTE_COUNT = 256 * KB;
