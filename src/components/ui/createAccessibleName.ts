/**
 * Joins the texts of a row into its name, leaving out the missing ones. Voice control matches the
 * name against what is on screen, so `visibleTexts` must be complete and in their visible order.
 */
export function createAccessibleName(
  visibleTexts: readonly (string | number | null | undefined | false)[],
): string {
  return visibleTexts.filter(Boolean).join(', ');
}
