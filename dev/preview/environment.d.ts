/** Defined by vite.config.mjs. */
declare const PREVIEW_API_URL: string;

declare module '*.css';
