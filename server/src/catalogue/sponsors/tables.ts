export interface LicensedSponsor {
  country: string;
  /** From `sponsor_key` in the database. */
  key: string;
  /** As the register spells it. */
  name: string;
}

declare module '../../platform/database/tables' {
  interface Tables {
    sponsorRegisters: { country: string; publishedOn: string };
    licensedSponsors: LicensedSponsor;
  }
}
