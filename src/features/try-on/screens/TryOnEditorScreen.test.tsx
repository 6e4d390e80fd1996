import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { buildTryOn } from '@dev/fakes/api/tryOnRoutes';
import { pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

async function uploadPhoto(api) {
  const services = await renderApp(api, { launchLink: 'tenfold://try-on' });
  await pressControl('Choose from library');
  await pressControl('Agree and continue');
  return services;
}

async function openEditor() {
  const api = createFakeApi();
  const services = await uploadPhoto(api);
  await screen.findByLabelText('Peach Aura on your hand, Almond · Medium');
  return { api, services };
}

/** Holds the response for Cherry until the returned function is called. */
function deferCherryResponse(api) {
  let releaseResponse;
  const release = new Promise((resolve) => (releaseResponse = resolve));
  api.server.setHandler('POST /tryons', async ({ body }) => {
    const design = api.tryOn.designs.find(({ id }) => id === body.designId);
    if (design.name === 'Cherry') await release;
    api.tryOn.tryOns.unshift(buildTryOn({ id: design.name, design }));
    return api.tryOn.tryOns[0];
  });
  return releaseResponse;
}

function performNailAction(label, actionName) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
}

async function submitBoxes(api) {
  await pressControl('Done');
  await waitFor(() => expect(api.server.listRequests('POST /tryons')).toHaveLength(2));
  return api.server.listRequests('POST /tryons')[1].body.nailBoxes;
}

test('renders the selected design, shape and length', async () => {
  await openEditor();

  for (const name of ['Cherry', 'Coffin', 'Long']) await pressControl(name, 'radio');

  expect(await screen.findByLabelText('Cherry on your hand, Coffin · Long')).toBeVisible();
});

test('filters the designs by style', async () => {
  await openEditor();

  await pressControl('Solid', 'radio');

  expect(screen.getByRole('radio', { name: 'Cherry' })).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'Daisy' })).toBeNull();
});

test('replaces a shape that the selected design does not allow', async () => {
  await openEditor();
  await pressControl('Stiletto', 'radio');

  await pressControl('Daisy', 'radio');

  expect(await screen.findByLabelText('Daisy on your hand, Almond · Medium')).toBeVisible();
});

test('shows the last preview, which cannot be booked, while the next one loads', async () => {
  const { api } = await openEditor();
  const releaseResponse = deferCherryResponse(api);

  await pressControl('Cherry', 'radio');

  expect(screen.getByLabelText(/Peach Aura on your hand/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Book this look' })).toBeDisabled();
  releaseResponse();
});

test('does not replace a newer preview with a slow response', async () => {
  const { api } = await openEditor();
  const releaseResponse = deferCherryResponse(api);
  await pressControl('Cherry', 'radio');
  await pressControl('Daisy', 'radio');
  await screen.findByLabelText(/Daisy on your hand/);

  releaseResponse();

  // The app fetches the list when the tab opens, and again after each of the three responses.
  await waitFor(() => expect(api.server.listRequests('GET /tryons')).toHaveLength(4));
  expect(screen.getByLabelText(/Daisy on your hand/)).toBeVisible();
});

test('sends no request on returning to an earlier design', async () => {
  const { api } = await openEditor();
  await pressControl('Cherry', 'radio');
  await screen.findByLabelText(/Cherry on your hand/);

  await pressControl('Peach Aura', 'radio');

  await screen.findByLabelText(/Peach Aura on your hand/);
  expect(api.server.listRequests('POST /tryons')).toHaveLength(2);
});

test('retries a failed preview', async () => {
  const { api } = await openEditor();
  api.server.setError('POST /tryons', 'internal_error');
  await pressControl('Cherry', 'radio');
  await screen.findByText("We couldn't paint that look");
  api.server.setError('POST /tryons', null);

  await pressControl('Retry');

  expect(await screen.findByLabelText(/Cherry on your hand/)).toBeVisible();
});

test('shows the original photo while the compare button is held', async () => {
  await openEditor();

  fireEvent(screen.getByRole('button', { name: 'Hold to compare' }), 'pressIn');

  expect(await screen.findByLabelText('Your original photo')).toBeVisible();
});

test('saves the preview without creating another', async () => {
  const { api } = await openEditor();

  await pressControl('Save');

  await screen.findByRole('button', { name: 'Saved', disabled: false });
  expect(api.tryOn.tryOns).toMatchObject([{ isSaved: true }]);
});

test('shares the rendered image', async () => {
  const { api, services } = await openEditor();

  await pressControl('Share this look');

  await waitFor(() =>
    expect(services.sharing.sharedImageUrls).toEqual([services.apiUrl + api.tryOn.tryOns[0].resultUrl]),
  );
});

describe('nail adjustment', () => {
  test('offers five boxes when no hand is detected', async () => {
    const api = createFakeApi();
    api.server.setError('POST /tryons', 'no_hand_detected');
    await uploadPhoto(api);
    await screen.findByText('Show the back of your hand in good light');

    await pressControl('Place nails myself');

    expect(await submitBoxes(api)).toHaveLength(5);
  });

  test('moves a box with a screen reader action', async () => {
    const { api } = await openEditor();
    await pressControl('Adjust nails');

    performNailAction('Nail 2 of 2', 'moveRight');

    expect(await submitBoxes(api)).toMatchObject([{ centerXPx: 626 }, { centerXPx: 473 }]);
  });

  test('applies a stepper to a newly added box', async () => {
    const { api } = await openEditor();
    await pressControl('Adjust nails');

    await pressControl('Add a nail');
    await pressControl('Rotate right');

    expect(await submitBoxes(api)).toMatchObject([{ angleDeg: 10 }, { angleDeg: 0 }, { angleDeg: 5 }]);
  });

  test('disables Done when every box is removed', async () => {
    await openEditor();
    await pressControl('Adjust nails');

    await pressControl('Remove this nail');
    await pressControl('Remove this nail');

    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('asks before discarding changed boxes', async () => {
    await openEditor();
    await pressControl('Adjust nails');
    await pressControl('Wider');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});
