import { useState } from 'react';
import { useActOnVisitMutation } from '../../api/appointments';
import { useFlash } from '../../hooks/useFlash';
import { ActionDialog, CutoffDialog } from './ActionDialog';

const DONE = {
  confirm: 'Visit confirmed',
  decline: 'Request declined',
  cancel: 'Cancelled',
  complete: 'Marked as completed',
  'no-show': 'Marked as a no-show',
  'set-video-link': 'Video link sent',
};

const CUTOFF = 'cutoff';

/** What can be done to visits from one screen, which draws `dialog`. `quiet` reports no success. */
export function useVisitActions({ quiet } = {}) {
  const [actOnVisit] = useActOnVisitMutation();
  const flash = useFlash();
  const [question, setQuestion] = useState(null);
  const [running, setRunning] = useState({});
  const [answers, setAnswers] = useState({});
  const close = () => setQuestion(null);

  async function send(action, visit, input) {
    setRunning((all) => ({ ...all, [visit.id]: action }));
    try {
      const answer = await actOnVisit({ ...input, visitId: visit.id, action }).unwrap();
      setAnswers((all) => ({ ...all, [visit.id]: answer }));
      if (!quiet) flash.success(DONE[action]);
    } finally {
      setRunning(({ [visit.id]: finished, ...others }) => others);
    }
  }

  async function submit(input) {
    try {
      await send(question.action, question.visit, input);
    } catch (failure) {
      if (failure.code === 'cancel_cutoff') return setQuestion({ ...question, action: CUTOFF });
      if (failure.code !== 'wrong_status') throw failure; // worth another try: the form stays
      flash.failure(failure);
    }
    close();
  }

  function ask(action, visit) {
    const tooLate = action === 'cancel' && !visit.actions.includes('cancel');
    if (!running[visit.id]) setQuestion({ action: tooLate ? CUTOFF : action, visit });
  }

  const Question = question?.action === CUTOFF ? CutoffDialog : ActionDialog;
  return {
    /** Acts at once. */
    take: (action, visit) => running[visit.id] || send(action, visit).catch(flash.failure),
    /** Acts after a dialog. */
    ask,
    isRunning: (action, visit) => running[visit.id] === action,
    wasActedOn: (visit) => visit.id in answers,
    /** Whether a dialog is open or a request is under way. */
    engaged: question !== null || Object.keys(running).length > 0,
    /** The visit as an action left it, until the lists have caught up. */
    latest: (visit) => (answers[visit.id]?.revision > visit.revision ? answers[visit.id] : visit),
    dialog: question && <Question {...question} onSubmit={submit} onClose={close} />,
  };
}
