export const STARTING_COINS = 15;
export const APPLY_COST = 5;
export const BOOST_COST = 10;
export const EXTRA_SLOT_COST = 20;
export const PREMIUM_GRANT = 50;
export const FREE_DAILY_APPLICATIONS = 10;

export const applicationCost = (boosted: boolean): number => APPLY_COST + (boosted ? BOOST_COST : 0);

export const levelForXp = (xp: number): number => Math.floor(Math.sqrt(xp / 100)) + 1;

export const xpForLevel = (level: number): number => (level - 1) ** 2 * 100;

export const coinsShortMessage = (missing: number): string =>
  `${missing} ${missing === 1 ? 'coin' : 'coins'} short`;
