const PLACEHOLDER = /\{\w+\}/;
// With the `u` flag this matches only unpaired surrogates, on which
// encodeURIComponent throws.
const LONE_SURROGATES = /[\ud800-\udfff]/gu;

/** Replaces the one placeholder of `template` with `value`, URL-encoded. */
export function fillUrlTemplate(template: string, value: string): string {
  return template.replace(PLACEHOLDER, () =>
    encodeURIComponent(value.replace(LONE_SURROGATES, '\ufffd')),
  );
}
