// The rules of a visit's life said again in memory, for one vet who is open on every whole hour.
// Each action answers 'ok' or an error code. It shares no code with the product.
const HOUR = 3_600_000;

const RESULTS = {
  confirm: 'confirmed',
  decline: 'declined',
  cancel: 'cancelled',
  complete: 'completed',
  'no-show': 'no_show',
};

const isOpen = ({ status }) => status === 'requested' || status === 'confirmed';

export class VisitModel {
  visits = [];
  /** `[person, kind, visit]`, where a person is 'vet' or an owner. */
  notices = [];
  listed = true;

  constructor(now) {
    this.now = now;
  }

  #tell(visit, kind, actor) {
    if (actor !== 'owner') this.notices.push([visit.owner, kind, visit]);
    if (actor !== 'vet') this.notices.push(['vet', kind, visit]);
  }

  #set(visit, status, actor, details) {
    Object.assign(visit, { status, ...details });
    this.#tell(visit, status, actor);
  }

  #replacementOf = (visit) =>
    this.visits.find((each) => each.standing === visit && each.status === 'requested');

  #insideCutoff = (visit) => this.now > visit.startAt - 2 * HOUR;

  checkMove(visit) {
    if (!isOpen(visit)) return 'wrong_status';
    if (visit.status === 'confirmed' && this.#insideCutoff(visit)) return 'cancel_cutoff';
    if (!this.listed || this.#replacementOf(visit)) return 'wrong_status';
    return 'ok';
  }

  /** The new visit, or an error code. */
  book(owner, startAt, replaced) {
    const withdrawn = replaced?.status === 'requested' ? replaced : null;
    const standing = withdrawn ? withdrawn.standing : replaced;
    if (replaced && this.checkMove(replaced) !== 'ok') return this.checkMove(replaced);
    if (standing && this.#insideCutoff(standing)) return 'cancel_cutoff';
    if (!this.listed) return 'not_found';
    if (startAt < this.now + HOUR || startAt > this.now + 336 * HOUR) return 'slot_unavailable';
    const held = this.visits.filter((visit) => isOpen(visit) && visit !== withdrawn);
    if (held.some((visit) => visit.startAt === startAt)) return 'slot_taken';
    const requests = held.filter((visit) => visit.owner === owner && visit.status === 'requested');
    if (requests.length >= 3) return 'open_request_limit';

    if (withdrawn) this.#set(withdrawn, 'cancelled', 'owner', { moved: true });
    const owesWarning = this.now < startAt - 2 * HOUR;
    const visit = { owner, startAt, standing, status: 'requested', owesWarning };
    this.visits.push(visit);
    this.#tell(visit, 'booking_requested', 'owner');
    return visit;
  }

  check(actor, action, visit) {
    if (actor === 'owner' && action !== 'cancel') return 'forbidden';
    if (visit.status === 'requested') {
      const allowed =
        actor === 'owner' || action === 'decline' || (action === 'confirm' && this.listed);
      return allowed ? 'ok' : 'wrong_status';
    }
    if (visit.status !== 'confirmed') return 'wrong_status';
    if (actor === 'owner') return this.#insideCutoff(visit) ? 'cancel_cutoff' : 'ok';
    const canMark = ['complete', 'no-show'].includes(action) && this.now >= visit.startAt;
    return action === 'cancel' || canMark ? 'ok' : 'wrong_status';
  }

  act(actor, action, visit) {
    const outcome = this.check(actor, action, visit);
    const isRepeat = visit.status === RESULTS[action] && !visit.expired && !visit.moved;
    if (outcome !== 'ok') return isRepeat && outcome !== 'forbidden' ? 'ok' : outcome;

    const replacement = this.#replacementOf(visit);
    this.#set(visit, RESULTS[action], actor);
    if (action === 'cancel' && replacement) this.#set(replacement, 'cancelled', actor);
    if (action === 'confirm' && visit.standing) {
      this.#set(visit.standing, 'cancelled', actor, { moved: true });
    }
    return 'ok';
  }

  actionsOf(actor, visit) {
    const actions = Object.keys(RESULTS).filter((each) => this.check(actor, each, visit) === 'ok');
    return actor === 'owner' && this.checkMove(visit) === 'ok' ? [...actions, 'move'] : actions;
  }

  setClock(now) {
    this.now = now;
    for (const visit of this.visits) {
      const { status, startAt, standing, owner } = visit;
      if (status === 'requested' && (now >= startAt || now >= standing?.startAt)) {
        this.#set(visit, 'declined', 'clock', { expired: true });
      } else if (status === 'requested' && visit.owesWarning && now >= startAt - 2 * HOUR) {
        visit.owesWarning = false;
        this.#tell(visit, 'unconfirmed', 'clock');
      } else if (status === 'confirmed' && !visit.reminded && now < startAt) {
        visit.reminded = now >= startAt - owner.user.reminderLeadHours * HOUR;
        if (visit.reminded) this.notices.push([owner, 'reminder', visit]);
      }
    }
  }
}
