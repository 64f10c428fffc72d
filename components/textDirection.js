const FIRST_LETTER = /[A-Za-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u052f]|([\u05d0-\u05ea\u0620-\u064a\u066e-\u06d3])/;

/** Returns the physical edge at which the script of `text` starts, or undefined if `text` has no letter. */
export function getScriptEdge(text) {
  const match = FIRST_LETTER.exec(text);
  if (!match) return undefined;
  return match[1] ? 'right' : 'left';
}

/** Resolves `align` ('start', 'center' or 'end') to a physical edge. */
export function getLayoutEdge(align, isRtl) {
  if (align === 'center') return 'center';
  return (align === 'start') === isRtl ? 'right' : 'left';
}

/**
 * Returns the style that aligns text to a physical `edge`. Under an RTL layout direction React Native swaps left and
 * right in Text but not in Android's TextInput, so the node's own layout direction is pinned to LTR. Word order still
 * follows the script. Put start and end margins on a parent, not on the text node.
 */
export function getTextAlignmentStyle(edge) {
  return { direction: 'ltr', writingDirection: 'auto', textAlign: edge };
}
