type ServerUrls = Record<'previewUrl' | 'apiUrl' | 'standInUrl', string>;

/** Playwright's workers inherit the environment of the global set-up. */
export function publishServerUrls(urls: ServerUrls): void {
  process.env.E2E_SERVER_URLS = JSON.stringify(urls);
}

export function getServerUrls(): ServerUrls {
  return JSON.parse(process.env.E2E_SERVER_URLS ?? '{}') as ServerUrls;
}
