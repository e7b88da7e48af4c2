/** True for an absolute http(s) URL, the only kind that the app opens or loads. */
export function isWebUrl(url: string): boolean {
  return /^https?:\/\/[^\s/]/i.test(url);
}
