export const CURRENCY_OPTIONS = [
  { value: 'xp', label: 'XP' },
  { value: 'ticket', label: 'Tickets' },
] as const;
