export interface SafetyChecklistItem {
  /** Also the id of the member's SafetyCheck record, so it must never change. */
  id: string;
  text: string;
}

/** Ordered by how much each item lowers risk. */
export const SAFETY_CHECKLIST: readonly SafetyChecklistItem[] = [
  { id: 'smoke-alarms', text: 'Each floor has a smoke alarm that works' },
  { id: 'exits', text: 'My outside doors open fully' },
  { id: 'paths', text: 'I have a clear path from my bed to a way out' },
  { id: 'stairs', text: 'Stairs and doorways are free to walk through' },
  { id: 'cooker', text: 'The cooker has a metre of space around it' },
  { id: 'heaters', text: 'Nothing that can burn is within a metre of a heater' },
  { id: 'sockets', text: 'Nothing is resting on sockets or leads' },
  { id: 'bed', text: 'I can sleep in my bed' },
  { id: 'toilet', text: 'I can reach the toilet and somewhere to wash' },
  { id: 'medicines', text: 'I can find my medicines and phone quickly' },
];
