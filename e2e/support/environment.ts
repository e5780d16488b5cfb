// Set E2E_PORT to run twice at the same time. A run uses that port and the next one.
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 5391);
export const STORYBOOK_PORT = PREVIEW_PORT + 1;

export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const STORYBOOK_URL = `http://127.0.0.1:${STORYBOOK_PORT}`;
export const OUTPUT_DIRECTORY = `build/e2e-${PREVIEW_PORT}`;
