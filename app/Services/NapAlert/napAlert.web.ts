import { createMemoryAlert } from './memoryAlert';
import type { NapAlert } from './types';

/** A closed page cannot raise a notification without a push server, so none leaves the page. */
export const napAlert: NapAlert = createMemoryAlert();
