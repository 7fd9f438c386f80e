/** What each verification means for a vet, in their words. */
export function standingOf({ verification, wasVerified }) {
  const bookedVisits = wasVerified
    ? " Booked visits stay in your diary: you can cancel or decline them, but you can't confirm."
    : '';
  return {
    pending: {
      title: "We're checking your licence",
      message: `Owners can't find you until an administrator approves it. We'll tell you here, or by email if you're away.${bookedVisits}`,
    },
    rejected: {
      title: "Your application wasn't approved",
      message: `Your details are kept, so correct what the note asks for and apply again.${bookedVisits}`,
    },
    suspended: {
      title: 'Your listing is suspended',
      message: `Owners can't find you until an administrator reinstates it.${bookedVisits}`,
    },
    verified: {
      title: "You're listed",
      message: 'Owners can find you and book the hours that you set.',
    },
  }[verification];
}
