export function LimitsScreen(): null {
  return null;
}
