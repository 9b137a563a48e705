import { checkpointInput } from '@patrol/core';

/** The place in the route is set from the list. */
export const checkpointForm = checkpointInput.omit({ order: true });
