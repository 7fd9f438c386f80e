export const SPECIES_LOOK = {
  dog: { label: 'Dog', plural: 'Dogs', icon: 'dog' },
  cat: { label: 'Cat', plural: 'Cats', icon: 'cat' },
  bird: { label: 'Bird', plural: 'Birds', icon: 'bird' },
  rabbit: { label: 'Rabbit', plural: 'Rabbits', icon: 'rabbit' },
  other: { label: 'Other', plural: 'Other pets', icon: 'paw' },
};

export const SPECIES_OPTIONS = Object.entries(SPECIES_LOOK).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));

/** "Dogs, cats, rabbits" */
export const listSpecies = (species) =>
  species
    .map((name, index) =>
      index ? SPECIES_LOOK[name].plural.toLowerCase() : SPECIES_LOOK[name].plural,
    )
    .join(', ');
