/** Calls the dev server directly, outside the simulated phone's network. */
export async function callDevApi<Body>(path: string, requestBody?: object): Promise<Body> {
  const response = await fetch(PREVIEW_API_URL + path, {
    method: requestBody ? 'POST' : 'GET',
    headers: requestBody && { 'Content-Type': 'application/json' },
    body: JSON.stringify(requestBody),
  });
  if (!response.ok) {
    throw new Error(`${path} returned status=${response.status}: ${await response.text()}`);
  }
  return response.json();
}
