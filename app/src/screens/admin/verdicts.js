import { rejectionSchema, reviewSchema } from '../../../../rules/vets.js';

const VERDICTS = [
  {
    name: 'reject',
    from: 'pending',
    title: 'Reject',
    effect: 'They read your note and can apply again.',
    done: 'was rejected',
    destructive: true,
    schema: rejectionSchema,
  },
  {
    name: 'approve',
    from: 'pending',
    title: 'Approve',
    effect: 'Owners can find and book them straight away.',
    done: 'is now listed',
    schema: reviewSchema,
  },
  {
    name: 'suspend',
    from: 'verified',
    title: 'Suspend',
    effect: 'They leave search and can confirm no more requests. Their booked visits stay.',
    done: 'is suspended',
    destructive: true,
    schema: reviewSchema,
  },
  {
    name: 'reinstate',
    from: 'suspended',
    title: 'Reinstate',
    effect: 'Owners can find and book them again.',
    done: 'is listed again',
    schema: reviewSchema,
  },
];

export const verdictsFor = (vet) => VERDICTS.filter(({ from }) => from === vet.verification);
