/** Resolves once the next frame has been drawn. */
export const afterFrame = () =>
  new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
