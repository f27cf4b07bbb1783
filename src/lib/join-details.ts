/** Joins the truthy `details` with a middle dot. */
export function joinDetails(...details: (string | number | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
