export const APP_PORT: string = process.env.APP_PORT || '8081';
export const APP_URL = `http://localhost:${APP_PORT}`;
