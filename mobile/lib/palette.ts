import type { Team } from '@backmarker/core';

export const NIGHT_PALETTE = {
  background: '#050505',
  card: '#111113',
  rule: '#2e2c26',
  /** The edge of an input or a dialog: at least 3:1 against `background` and `card`. */
  outline: '#6b675b',
  text: '#f1eee4',
  muted: '#b0ac9e',
  accent: '#ddb34c',
  accentTint: '#2a2519',
  /** Text on an `accent`, team or `lost` fill. */
  onFill: '#050505',
  teamA: '#8dbcf2',
  teamB: '#f59e7e',
  won: '#8fd08c',
  lost: '#ff8f8f',
  scrim: '#000000c0',
  switchThumb: '#ffffff',
};

export type ColorRole = keyof typeof NIGHT_PALETTE;
export type Palette = Readonly<Record<ColorRole, string>>;

export const DAYLIGHT_PALETTE: Palette = {
  background: '#f5f2e9',
  card: '#ffffff',
  rule: '#d6d0bf',
  outline: '#8a8472',
  text: '#15140f',
  muted: '#514d42',
  accent: '#694b00',
  accentTint: '#f3eedf',
  onFill: '#ffffff',
  teamA: '#124c91',
  teamB: '#8c2e0c',
  won: '#135c23',
  lost: '#991b1b',
  scrim: '#15140f90',
  switchThumb: '#ffffff',
};

export function getTeamColor(team: Team | null): ColorRole {
  return team ? `team${team}` : 'text';
}

export function getAmountColor(amount: number): ColorRole {
  if (amount === 0) return 'muted';
  return amount > 0 ? 'won' : 'lost';
}
