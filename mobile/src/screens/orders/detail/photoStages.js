/** The events whose photos stand together above the timeline. The others show theirs in it. */
export const PHOTO_STAGES = { create: 'before', complete: 'after' };
