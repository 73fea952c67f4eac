/** Neither a design's record nor its spare copy can be read. */
export class UnreadableDesignError extends Error {}
