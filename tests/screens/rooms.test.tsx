import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setPlanStepSkipped } from '@/services/rooms/planSteps';
import { getProgress, isSourceCompleted } from '@/services/xpAwards';

import { fillField, incrementSlider, pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { ROOM_ROUTE, seedPhoto, seedRoomWithPlan } from '../support/roomFixtures';

function renderPlan() {
  return renderApp({ route: `${ROOM_ROUTE}/plan`, seed: seedRoomWithPlan, isOnline: false });
}

function seedRoomWithAfterPhoto(store) {
  seedRoomWithPlan(store);
  seedPhoto(store, {
    id: 'photo-2',
    kind: 'after',
    severity: 3,
    takenAt: '2026-02-01T10:00:00.000Z',
  });
}

describe('rooms', () => {
  async function addRoomThroughScreen() {
    const app = await renderApp({ route: '/rooms', isOnline: false });
    await pressButton('Add room');
    await fillField('Room name', '  Кухня ');
    await pressButton('Save room');
    return app;
  }

  it('opens a new room', async () => {
    await addRoomThroughScreen();

    expect(await screen.findByText('Start with a photo')).toBeOnTheScreen();
  });

  it('trims the name of a new room', async () => {
    const app = await addRoomThroughScreen();

    expect(app.store.listRecords('room')).toMatchObject([{ name: 'Кухня' }]);
  });

  it('rejects a name of 41 characters', async () => {
    await renderApp({ route: '/rooms' });

    await pressButton('Add room');
    await fillField('Room name', 'a'.repeat(41));
    await pressButton('Save room');

    expect(
      await screen.findByText('Please keep this to 40 characters or fewer.'),
    ).toBeOnTheScreen();
  });

  it('renames a room', async () => {
    await renderApp({ route: ROOM_ROUTE, seed: seedRoomWithPlan });

    await pressButton('Room options');
    await pressButton('Rename room');
    await fillField('Room name', 'Lounge');
    await pressButton('Save room');

    expect(await screen.findByRole('heading', { name: 'Lounge' })).toBeOnTheScreen();
  });

  it('opens one camera screen on a double tap', async () => {
    await renderApp({ route: ROOM_ROUTE, seed: seedRoomWithPlan });
    const button = await screen.findByRole('button', { name: 'Take a new photo' });
    await fireEvent.press(button);
    await fireEvent.press(button);
    await screen.findByRole('button', { name: 'Take photo', disabled: false });

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Take a new photo' })).toBeOnTheScreen();
  });

  it('opens a photo full screen', async () => {
    await renderApp({ route: `${ROOM_ROUTE}/photos/photo-2`, seed: seedRoomWithAfterPhoto });

    await pressButton('View photo full screen');

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  it('moves the comparison handle by a screen reader action', async () => {
    await renderApp({
      route: `${ROOM_ROUTE}/compare`,
      seed: (store, { photoFiles }) => {
        seedRoomWithAfterPhoto(store);
        photoFiles.getPhotoUri = async (photoId) => `file:///${photoId}.jpg`;
      },
    });
    const slider = await screen.findByRole('adjustable');

    await incrementSlider(slider);

    expect(slider).toHaveAccessibilityValue({ now: 75 });
  });

  it('omits the slider when a photo is only on another phone', async () => {
    await renderApp({ route: ROOM_ROUTE, seed: seedRoomWithAfterPhoto });
    await screen.findByText(/^From 4 to 3\./);

    await waitFor(() => expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen());
  });

  it('lists a room with its latest severity', async () => {
    await renderApp({ route: '/rooms', seed: seedRoomWithAfterPhoto });

    expect(await screen.findByText('3 · Moderate')).toBeOnTheScreen();
  });

  it('summarises the severity chart in text', async () => {
    await renderApp({ route: ROOM_ROUTE, seed: seedRoomWithAfterPhoto });

    expect(await screen.findByText(/^From 4 to 3\./)).toBeOnTheScreen();
  });

  it('shows a placeholder for a photo that is only on another phone', async () => {
    await renderApp({ route: ROOM_ROUTE, seed: seedRoomWithPlan });

    expect(await screen.findByText('This photo is on your other phone')).toBeOnTheScreen();
  });
});

describe('plan, offline', () => {
  it('awards 5 XP for a step', async () => {
    const app = await renderPlan();

    await pressControl('checkbox', 'Free one seat');

    expect(getProgress(app.store).totalXp).toBe(5);
  });

  it('completes one step on a double tap of "Mark done"', async () => {
    const app = await renderPlan();
    const button = await screen.findByRole('button', { name: 'Mark done' });

    await fireEvent.press(button);
    await fireEvent.press(button);

    expect(getProgress(app.store).totalXp).toBe(5);
  });

  it('offers a new plan when every step is skipped', async () => {
    await renderApp({
      route: `${ROOM_ROUTE}/plan`,
      isOnline: false,
      seed: (store) => {
        for (const step of seedRoomWithPlan(store)) setPlanStepSkipped(store, step, true);
      },
    });

    expect(await screen.findByRole('button', { name: /^Get a new plan/ })).toBeOnTheScreen();
  });

  it('removes the start marker from the photo when its step is done', async () => {
    await renderApp({
      route: `${ROOM_ROUTE}/photos/photo-1`,
      isOnline: false,
      seed: async (store, { photoFiles, photoPicker }) => {
        seedRoomWithPlan(store);
        seedPhoto(store, { startRegion: { x: 0, y: 0.7, width: 0.4, height: 0.3 } });
        store.updateRecord('planStep', 'step-1', { area: 'front left' });
        await photoFiles.savePhoto('photo-1', ...(await photoPicker.pickPhotos(1)));
      },
    });
    await screen.findByText('Start here');

    await pressControl('checkbox', 'Free one seat');

    expect(screen.queryByText('Start here')).not.toBeOnTheScreen();
  });

  it('asks for an after photo when every step is done or skipped', async () => {
    await renderPlan();

    await pressButton('Mark done');
    await pressButton('Options for Sort one shelf');
    await pressButton('Skip this step');

    expect(await screen.findByRole('button', { name: 'Take an after photo' })).toBeOnTheScreen();
  });

  it('adds a step', async () => {
    await renderPlan();

    await pressButton('Add step');
    await fillField('One small area', 'The piano');
    await pressButton('Save step');

    expect(await screen.findByRole('checkbox', { name: 'The piano' })).not.toBeChecked();
  });

  it('edits a step', async () => {
    const app = await renderPlan();

    await pressButton('Options for Free one seat');
    await pressButton('Edit step');
    await fillField('One small area', 'Free the blue chair');
    await pressControl('radio', '5 min');
    await pressButton('Save step');

    await waitFor(() =>
      expect(app.store.getRecord('planStep', 'step-1')).toMatchObject({
        text: 'Free the blue chair',
        estMinutes: 5,
      }),
    );
  });

  async function addGoalFromStep() {
    const app = await renderPlan();
    await pressButton('Options for Free one seat');
    await pressButton('Make it today’s goal');
    await screen.findByText('It’s on today’s goals');
    const [goal] = app.store.listRecords('goal');
    return { app, goal };
  }

  it('links a goal to the step and room that it was made from', async () => {
    const { goal } = await addGoalFromStep();

    expect(goal).toMatchObject({ title: 'Free one seat', roomId: 'room-1', planStepId: 'step-1' });
  });

  it('completes the linked goal together with its step', async () => {
    const { app, goal } = await addGoalFromStep();

    await pressControl('checkbox', 'Free one seat');

    expect(isSourceCompleted(app.store, 'goal', goal.id)).toBe(true);
  });
});
