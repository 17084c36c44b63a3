export function PlatformsScreen(): null {
  return null;
}
