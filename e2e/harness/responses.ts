import type { Page } from '@playwright/test';

/** Lets the app receive the server's response to `urlPattern` as `editBody` changes it. */
export async function editResponses<Body>(
  page: Page,
  urlPattern: string,
  editBody: (body: Body) => Body,
): Promise<void> {
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: editBody((await response.json()) as Body) });
  });
}

/** Leaves requests to `urlPattern` unanswered, so that the app stays in its loading state. */
export async function stallRequests(page: Page, urlPattern: string): Promise<void> {
  await page.route(urlPattern, () => {});
}
