const MB = 1024 * 1024;

export const MAX_DECOMPRESSED_BYTE_COUNT = 16 * MB;
export const MAX_LAYER_COUNT = 4;
export const MAX_NODE_COUNT = 1_000_000;
export const MAX_TREE_DEPTH = 512;

/** Bounds the text of a tree in which back-references repeat long strings. */
export const MAX_TREE_BYTE_COUNT = 64 * MB;

/** Bounds the work on a class or property name, which back-references can repeat. */
export const MAX_NAME_BYTE_COUNT = 512;

/** How much input a reader consumes between yields. */
export const STEP_BYTE_COUNT = 2048;
