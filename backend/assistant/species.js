/** Words by which a question names its animal. */
const SPECIES_WORDS = {
  dog: `dog dogs doggy doggo pup pups puppy puppys puppies lab labs labrador retriever shepherd gsd
    terrier spaniel collie poodle doodle cockapoo beagle pug bulldog frenchie husky dachshund dane
    chihuahua boxer yorkie corgi rottweiler doberman greyhound whippet pitbull staffy mastiff
    maltese maltipoo bichon pomeranian schnauzer pinscher setter pointer lurcher malamute samoyed
    labradoodle goldendoodle cavapoo cavalier shiba akita weimaraner vizsla westie sheltie basset`,
  cat: 'cat cats kitten kittens kitty kittys tomcat tabby siamese persian ragdoll bengal',
  bird: `bird birds parrot parrots budgie budgies budgerigar parakeet parakeets cockatiel cockatiels
    cockatoo canary finch macaw conure lovebird lovebirds hen chick dove pigeon beak feathers`,
  rabbit: 'rabbit rabbits bunny bunnys bunnies bun lop lionhead',
  other: `guinea hamster hamsters gerbil gerbils chinchilla degu ferret ferrets tortoise turtle
    gecko lizard dragon hedgehog`,
};

const SPECIES_BY_WORD = new Map(
  Object.entries(SPECIES_WORDS).flatMap(([species, words]) =>
    words.split(/\s+/).map((word) => [word, species]),
  ),
);

export const SMALL_PETS = ['rabbit', 'other'];
export const ANIMAL_WORDS = [...SPECIES_BY_WORD.keys()];

/** The species that the words name, in the order they first appear. */
export const speciesNamedIn = (words) => [
  ...new Set(words.map((word) => SPECIES_BY_WORD.get(word)).filter(Boolean)),
];
