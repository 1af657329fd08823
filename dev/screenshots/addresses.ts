export const APP_URL = `http://localhost:${process.env.RCT_METRO_PORT ?? 8081}`;
export const SERVER_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000';
