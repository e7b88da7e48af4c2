/** Converts a colour role to its utility-class suffix: `surfaceMuted` gives `surface-muted`. */
export function toColorClassName(role: string): string {
  return role
    .replace(/^text/, '')
    .replace(/\B[A-Z]/g, '-$&')
    .toLowerCase();
}

export function toColorVariable(role: string): `--${string}` {
  return `--color-${toColorClassName(role)}`;
}
