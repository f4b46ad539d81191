export const HOST = '127.0.0.1';

export const API_PORT = 4400;
export const INBOX_PORT = 4401;
export const APP_PORT = 4402;

export const API_URL = `http://${HOST}:${API_PORT}`;
export const INBOX_URL = `http://${HOST}:${INBOX_PORT}`;
export const APP_URL = `http://${HOST}:${APP_PORT}`;
