import type { MemberReference } from '../seeding/seeds';

export const DEMO_PASSWORD = 'demo-password';

export const demoAccounts = {
  sara: { email: 'sara@example.com', displayName: 'Sara Aziz' },
  rami: { email: 'rami@example.com', displayName: 'Rami Khoury' },
  omar: { email: 'omar@example.com', displayName: 'Omar Fahad' },
  noor: { email: 'noor@example.com', displayName: 'Noor Salem' },
};

/** `rami` is the administrator, and the others are agents. */
export type DemoTeam = Record<keyof typeof demoAccounts, MemberReference>;
