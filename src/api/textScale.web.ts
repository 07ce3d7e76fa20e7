/** The browser's font size setting, which sizes given in pixels would otherwise ignore. */
export const appliedTextScale = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
