export function PurposePickerScreen(): null {
  return null;
}
