// No pure green, yellow or red: the app keeps those for verdicts.
export const palette = {
  ink: '#14213A',
  blue: '#1259C3',
  blueTint: '#D6E4FA',
  panel: '#F4F7FB',
  white: '#FFFFFF',
  steelLight: '#DDE3EC',
  steel: '#AEB9C9',
  steelDark: '#6B7A91',
  slate: '#3B4A66',
  orange: '#FF7A1A',
  skin: '#F7D3B2',
  skinShade: '#E3AE86',
  timber: '#D9BC94',
} as const;
