import type { RecordType, UnreadableReason } from './records';

const SUBJECTS: Record<RecordType, string> = {
  player: 'A saved player',
  course: 'A saved course',
  round: 'A saved round',
  wizard: 'An unfinished round set-up',
  settings: 'Your group setting',
  uploads: 'A waiting live upload',
  refusal: 'A message from the live service',
  feeds: 'The saved copy of Watch Live',
};

const CAUSES: Record<UnreadableReason, string> = {
  damaged: 'is damaged and cannot be opened',
  newerFormat: 'needs a newer version of Backmarker',
  readFailed: 'could not be read from the phone’s storage',
};

export function describeUnreadableRecord(type: RecordType, reason: UnreadableReason): string {
  return `${SUBJECTS[type]} ${CAUSES[reason]}. It has been left untouched.`;
}
