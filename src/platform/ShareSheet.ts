export interface SharedLink {
  title: string;
  link: string;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the link was shared. */
  shareLink(sharedLink: SharedLink): Promise<void>;
}
