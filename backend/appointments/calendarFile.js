import ical from 'ical-generator';

const EVENT_STATUS = { requested: 'TENTATIVE', declined: 'CANCELLED', cancelled: 'CANCELLED' };

/** Calendars get shared, so the file names neither the pet nor the reason. */
export function calendarFileOf(visit) {
  const { vet } = visit;
  const isVideo = visit.visitType === 'video';
  const calendar = ical({ prodId: { company: 'Pet Healthcare Booking', product: 'Visits' } });
  calendar.createEvent({
    id: visit.id,
    sequence: visit.revision,
    stamp: visit.updatedAt,
    start: visit.startAt,
    end: visit.endAt,
    status: EVENT_STATUS[visit.status] ?? 'CONFIRMED',
    summary: `Vet visit: ${vet.fullName}`,
    location: isVideo
      ? 'Video call'
      : [vet.clinicName, vet.address, vet.city].filter(Boolean).join(', '),
    description: [vet.phone && `Clinic phone: ${vet.phone}`, visit.videoLink]
      .filter(Boolean)
      .join('\n'),
  });
  // Every line must end in CRLF, and the library leaves the last one open.
  return `${calendar}\r\n`;
}
