import type { ThemeId } from '@/domain/themeId';

export interface ThemeColors {
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  textPrimary: string;
  textBody: string;
  textSecondary: string;
  accent: string;
  accentMuted: string;
  onAccent: string;
  warning: string;
  warningMuted: string;
  danger: string;
}

export interface Theme {
  id: ThemeId;
  kind: 'light' | 'dark';
  colors: ThemeColors;
}

export const THEMES: Record<ThemeId, Theme> = {
  light: {
    id: 'light',
    kind: 'light',
    colors: {
      background: '#F9FAFB',
      surface: '#FFFFFF',
      surfaceMuted: '#F1F3F5',
      border: '#E5E7EB',
      textPrimary: '#18181B',
      textBody: '#2F2F35',
      textSecondary: '#62626B',
      accent: '#0A66C2',
      accentMuted: '#E6F0FB',
      onAccent: '#FFFFFF',
      warning: '#7A4B00',
      warningMuted: '#FEF3D0',
      danger: '#C62828',
    },
  },
  graphite: {
    id: 'graphite',
    kind: 'dark',
    colors: {
      background: '#111113',
      surface: '#1C1C1F',
      surfaceMuted: '#28282C',
      border: '#2E2E33',
      textPrimary: '#FAFAFA',
      textBody: '#D9D9DE',
      textSecondary: '#A1A1AA',
      accent: '#60A8E5',
      accentMuted: '#17293B',
      onAccent: '#081521',
      warning: '#F8CE62',
      warningMuted: '#33290F',
      danger: '#F98B85',
    },
  },
  midnight: {
    id: 'midnight',
    kind: 'dark',
    colors: {
      background: '#000000',
      surface: '#0C0F1A',
      surfaceMuted: '#181D2E',
      border: '#1E2438',
      textPrimary: '#EEF1FB',
      textBody: '#C9CFE2',
      textSecondary: '#929BB8',
      accent: '#96A8FF',
      accentMuted: '#181F45',
      onAccent: '#080C26',
      warning: '#F8CE62',
      warningMuted: '#2B220B',
      danger: '#F98B85',
    },
  },
  forest: {
    id: 'forest',
    kind: 'dark',
    colors: {
      background: '#0B130F',
      surface: '#131F19',
      surfaceMuted: '#1D2D25',
      border: '#23362C',
      textPrimary: '#F0F7F2',
      textBody: '#CFDDD3',
      textSecondary: '#94AC9D',
      accent: '#72CF9A',
      accentMuted: '#163525',
      onAccent: '#06180E',
      warning: '#F8CE62',
      warningMuted: '#302A0E',
      danger: '#F98B85',
    },
  },
  ocean: {
    id: 'ocean',
    kind: 'dark',
    colors: {
      background: '#07141D',
      surface: '#0E212E',
      surfaceMuted: '#163041',
      border: '#1B384B',
      textPrimary: '#EEF7FC',
      textBody: '#C9DCE8',
      textSecondary: '#8FAEC1',
      accent: '#54CBE4',
      accentMuted: '#0E3743',
      onAccent: '#03171D',
      warning: '#F8CE62',
      warningMuted: '#2F2A12',
      danger: '#F98B85',
    },
  },
  plum: {
    id: 'plum',
    kind: 'dark',
    colors: {
      background: '#150D18',
      surface: '#211627',
      surfaceMuted: '#302138',
      border: '#392842',
      textPrimary: '#FAF2FC',
      textBody: '#E0D1E6',
      textSecondary: '#B29DBC',
      accent: '#E39BE0',
      accentMuted: '#3C2040',
      onAccent: '#230A23',
      warning: '#F8CE62',
      warningMuted: '#362812',
      danger: '#F98B85',
    },
  },
};
