/** A record on its way to being saved: with an id it replaces that record, without one it is new. */
export type Draft<Saved extends { id: number }> = Omit<Saved, 'id'> & { id?: number };
