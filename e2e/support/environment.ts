export const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
export const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 5273);

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://127.0.0.1:5432/playlode_dev');
databaseUrl.pathname += '_e2e';

export const DATABASE_URL = databaseUrl.href;
