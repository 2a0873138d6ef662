import type { Fact } from '@student-career/contract/catalogue/facts';
import type { ListingContent } from '@student-career/contract/catalogue/listings';

/** The fields that the text fills in or confirms, and the sentences that show it. */
export type Reading = Partial<ListingContent> & { facts: Fact[] };

/** Gathers what the readers find in one listing. */
export class Findings {
  readonly reading: Reading = { facts: [] };

  constructor(readonly content: ListingContent) {}

  add(...facts: (Fact | undefined)[]): void {
    this.reading.facts.push(...facts.filter((fact) => fact !== undefined));
  }

  set(values: Partial<ListingContent>): void {
    Object.assign(this.reading, values);
  }

  /** A value that the source states wins, and a sentence that disagrees with it is not shown. */
  fill(
    field: keyof ListingContent,
    fact: Fact | undefined,
    parse: (value: string) => string | number = String,
  ): void {
    const read = fact ? parse(fact.value) : null;
    const value = this.content[field] ?? read;
    this.set({ [field]: value });
    if (value === read) this.add(fact);
  }
}
