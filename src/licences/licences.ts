import data from './licences.json';

export interface LicenceNotice {
  /** The packages or fonts whose licence is exactly `text`. */
  names: string[];
  /** An SPDX expression. */
  licence: string;
  text: string;
}

export interface LicenceData {
  fonts: LicenceNotice[];
  libraries: LicenceNotice[];
}

/** `npm run generate:licences` writes the data. */
export const LICENCES: LicenceData = data;
