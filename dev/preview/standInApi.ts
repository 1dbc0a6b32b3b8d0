/** Unset in a web export, which the stand-in server serves itself. */
export const STAND_IN_URL = process.env.EXPO_PUBLIC_STAND_IN_URL ?? window.location.origin;

export async function fetchStandInJson<Body>(path: string): Promise<Body> {
  const response = await fetch(`${STAND_IN_URL}${path}`);
  return (await response.json()) as Body;
}
