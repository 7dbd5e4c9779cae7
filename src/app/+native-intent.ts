/** Any app can send a link, so every link leads to Home. */
export function redirectSystemPath(): string {
  return '/';
}
