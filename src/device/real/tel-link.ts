export interface LinkOpener {
  openURL(link: string): Promise<unknown>;
  canOpenURL(link: string): Promise<boolean>;
}

/** A bare `#` would end the link. `+`, `,` and `;` stay, as both systems' dialers expect them. */
export function telLink(number: string): string {
  return `tel:${number.replaceAll('#', '%23').replaceAll('*', '%2A')}`;
}
