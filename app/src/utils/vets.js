/** "1 Quay Street, Bristol". Some vets put the city in the address themselves. */
export function addressOf({ address, city }) {
  const parts = address
    .toLowerCase()
    .split(/\s*,\s*/)
    .slice(1);
  return parts.some((part) => part.includes(city.toLowerCase())) ? address : `${address}, ${city}`;
}
