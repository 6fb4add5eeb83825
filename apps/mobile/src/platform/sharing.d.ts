import type { Sharing } from "../app/services/device";

export const sharing: Sharing;
