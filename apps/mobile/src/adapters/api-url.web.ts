/** The server serves the web app, so one build works at any address. */
export function getApiUrl(): string {
  return window.location.origin;
}
