async function preload(link: Element) {
  await new Promise(done =>
    Object.assign(link, {onload: done, onerror: done, rel: 'modulepreload'}),
  );
  // An export copies the page, and would fetch it again.
  link.remove();
}

/** Resolves once the scripts that the build lists in the page are here. None of them has run. */
export const fetched = Promise.all(Array.from(document.querySelectorAll('link.later'), preload));
