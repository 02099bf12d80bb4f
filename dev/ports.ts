export const METRO_PORT = 8081;
export const PREVIEW_PORT = 8082;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const API_PORT = Number(process.env.API_PORT || 3000);
export const API_URL = `http://localhost:${API_PORT}`;
