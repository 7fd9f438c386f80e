// Stored in free_slots, so a species keeps its bit for good.
const BITS = { dog: 1, cat: 2, bird: 4, rabbit: 8, other: 16 };

/** A list of species as one small number, which an index can hold and test. */
export const speciesBits = (species) => species.reduce((bits, name) => bits | BITS[name], 0);
