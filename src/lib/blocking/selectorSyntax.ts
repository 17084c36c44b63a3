const NAME =
  /-{0,2}[a-z_\u00a1-\u1fff\u3040-\ud7ff][\w\u00a1-\u1fff\u3040-\ud7ff-]*/
    .source;
const ESCAPE = /\\([\da-f]{1,6} ?|.)/gi;
const ATTRIBUTE = new RegExp(
  `\\[\\s*${NAME}\\s*([~|^$*]?=\\s*(${NAME}|"[^"\\n]*"|'[^'\\n]*')\\s*([is]\\s*)?)?\\]`,
  'gi',
);
const COMPOUND_SELECTOR = new RegExp(
  `^(?=.)(${NAME}|\\*)?(([.#]|::?)${NAME})*$`,
  'i',
);
const COMBINATOR = /\s*[>+~]\s*|\s+/;
const INNERMOST_FUNCTION = /:([a-z-]+)\(([^()]*)\)/i;
/** Replaces a part that is known to be valid. */
const VALID_PART = '.valid';

/**
 * Catches plainly malformed selectors, because Hermes has no CSS parser. Safety
 * does not depend on it: the page assigns a selector through `selectorText`.
 */
export function isValidSelector(selector: string): boolean {
  let remainder = selector.replace(ESCAPE, '_').replace(ATTRIBUTE, VALID_PART);
  let match = INNERMOST_FUNCTION.exec(remainder);
  while (match) {
    const [, name = '', argument = ''] = match;
    if (!isValidFunction(name.toLowerCase(), argument)) {
      return false;
    }
    remainder = remainder.replace(INNERMOST_FUNCTION, VALID_PART);
    match = INNERMOST_FUNCTION.exec(remainder);
  }
  return isValidSelectorList(remainder);
}

function isValidFunction(name: string, argument: string): boolean {
  if (name === 'has') {
    return isValidSelectorList(argument.replace(/(^|,)\s*[>+~]/g, '$1'));
  }
  if (['is', 'not', 'where'].includes(name)) {
    return isValidSelectorList(argument);
  }
  return (
    /^(nth-(last-)?(child|of-type)|lang|dir)$/.test(name) &&
    /^[\w\s.#+-]+$/.test(argument)
  );
}

function isValidSelectorList(list: string): boolean {
  return list
    .split(',')
    .flatMap(selector => selector.trim().split(COMBINATOR))
    .every(compound => COMPOUND_SELECTOR.test(compound));
}
