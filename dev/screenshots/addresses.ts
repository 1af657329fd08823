export const APP_URL = 'http://localhost:8081';
export const SERVER_URL = 'http://localhost:4000';
