import type { Flag } from '../columns';

export interface ServiceTables {
  services: {
    id: string;
    country: string;
    city: string;
    cityKey: string;
    category: string;
    name: string;
    description: string;
    isPaid: Flag;
    isDeal: Flag;
    url: string;
    hidden: Flag;
    /** The folded category and name. */
    sortKey: string;
    /** Its folded words, each after a space. */
    words: string;
  };
}
