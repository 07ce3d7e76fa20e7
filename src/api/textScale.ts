/** Text scaling that the app must apply itself. A phone applies its own. */
export const appliedTextScale = (): number => 1;
