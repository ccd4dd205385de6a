export const PLAN_STEP = {
  id: 'step',
  planId: 'plan',
  order: 1,
  text: 'Open a path one step wide',
  detail: null,
  area: null,
  estMinutes: 10,
  isSkipped: false,
  isEdited: false,
};

export const FOCUS_PRESET = {
  id: 'preset',
  name: 'Evening sort',
  sounds: [
    { soundId: 'fireside', volume: 0.9 },
    { soundId: 'rain', volume: 0.3 },
  ],
  timerMinutes: 25,
  sceneId: 'hearth',
  createdAt: '2027-01-01T18:00:00.000Z',
};
