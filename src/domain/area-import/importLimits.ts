export const MAX_AREA_FILE_SIZE_BYTES = 2 * 1024 * 1024;
export const MAX_SHAPE_COUNT = 200;
/** Includes the vertices of holes. Bounds the cost of the self-intersection test. */
export const MAX_SHAPE_VERTEX_COUNT = 5_000;
