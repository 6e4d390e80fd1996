/** Joins the non-empty `details` as in "Petal & Polish · 0.4 mi". */
export function joinDetails(...details: (string | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
