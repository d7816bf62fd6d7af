import type { VariantName } from '../forms/variants';

/** What a recipe's steps say about its look, and its structured data does not. */
interface Presentation {
  /** The ingredients of the purée, filling or dressing. The default is every one that is not a topping. */
  mixtureIds?: string[];
  /** Replaces the `preparation` text, by ingredient id, where a step does the cutting. */
  preparations?: Record<string, string>;
  /** Replaces the composition of the recipe's form. */
  variant?: VariantName;
}

export type PresentationsById = Record<string, Presentation>;
