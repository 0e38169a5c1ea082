import { act, fireEvent, screen } from 'expo-router/testing-library';

import { START_TIME_MS } from '@/test/fakes/fakeClock';
import { failOnConsoleOutput } from '@/test/support/consoleGuard';
import { getLabels, getOption } from '@/test/support/labelQueries';
import { createDog, DOG_ID } from '@/test/support/records';
import { advanceTime, createScreenServices, renderApp } from '@/test/support/renderApp';
import { getButton } from '@/test/support/screenQueries';
import {
  longPressButton,
  navigateBack,
  pickDateTime,
  pressButton,
  selectOption,
  typeText,
} from '@/test/support/userActions';

const EDIT_ROUTE = `/dog/${DOG_ID}/edit`;

function getImages() {
  return screen.container.queryAll((element) => element.type === 'Image');
}

async function openNewDogEditor() {
  const app = await renderApp();
  await pressButton('Add your first dog');
  return app;
}

failOnConsoleOutput();

describe('the form', () => {
  test('saves a trimmed name, breed, birth date and colour, and returns to Dogs', async () => {
    const { getPathname } = await openNewDogEditor();

    await typeText('Name', '  Milo ');
    await typeText('Breed', ' Beagle ');
    await pickDateTime('Birth date', new Date(2026, 3, 8));
    await selectOption('Red');
    await pressButton('Save');

    expect(getPathname()).toBe('/dogs');
    expect(screen.getByText('Beagle · 10 weeks')).toBeVisible();
    await longPressButton(/^Milo/);
    expect(screen.getByLabelText('Name').props.value).toBe('Milo');
    expect(getOption('Red')).toBeChecked();
  });

  test('shows the error of each field, and clears it once the field is corrected', async () => {
    await openNewDogEditor();
    await typeText('Name', '   ');
    await typeText('Breed', 'b'.repeat(61));

    await pressButton('Save');
    expect(screen.getByRole('alert', { name: 'Enter a name.' })).toBeVisible();
    await typeText('Name', 'Milo');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 60 characters or fewer.');
  });

  test('offers no birth date after today', async () => {
    await openNewDogEditor();

    await pressButton('Birth date');

    expect(screen.getByTestId('date-time-picker')).toHaveProp(
      'maximumDate',
      new Date(START_TIME_MS),
    );
  });

  test('removes a birth date that is cleared', async () => {
    const dogs = [createDog({ breed: 'Beagle', birthDate: '2020-01-05' })];
    await renderApp({ data: { dogs }, route: EDIT_ROUTE });
    expect(getButton('Birth date')).toHaveTextContent('5 Jan 2020');

    await pressButton('Clear the birth date');
    await pressButton('Save');

    expect(screen.getByText('Beagle')).toBeVisible();
  });

  test('makes one dog on a double tap on Save', async () => {
    await openNewDogEditor();
    await typeText('Name', 'Milo');
    const { onClick } = getButton('Save').props;

    // Both taps arrive before React renders the pending state.
    await act(() => [1, 2].forEach(() => onClick({ nativeEvent: {} })));
    await advanceTime();

    expect(getLabels('button', /^Open the profile/)).toEqual(['Open the profile of Milo']);
  });

  test('keeps the input after a failed save, and makes one dog on the retry', async () => {
    const { storage } = await openNewDogEditor();
    await typeText('Name', 'Milo');

    storage.failWrites();
    await pressButton('Save');
    expect(screen.getByText(/^That couldn’t be saved/)).toBeVisible();
    storage.clearFailures();
    await pressButton('Save');

    expect(getLabels('button', /^Open the profile/)).toEqual(['Open the profile of Milo']);
  });
});

describe('leaving', () => {
  test('asks nothing when nothing has changed', async () => {
    const { getPathname } = await openNewDogEditor();

    await pressButton('Back');

    expect(getPathname()).toBe('/');
  });

  test('asks first with unsaved changes, and Keep editing keeps them', async () => {
    await openNewDogEditor();
    await typeText('Name', 'Milo');

    await navigateBack();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Milo');
  });

  test('with Discard saves neither the dog nor its photo', async () => {
    const { photos } = await openNewDogEditor();
    photos.pickResult = 'bmV3';
    await pressButton('Add a photo');

    await pressButton('Back');
    await pressButton('Discard');

    expect(getButton('Add your first dog')).toBeVisible();
    expect(photos.files.size).toBe(0);
  });
});

describe('the photo', () => {
  async function renderDogWithPhoto(route: string) {
    const services = createScreenServices();
    services.photos.files.set('old.jpg', 'b2xk');
    return renderApp({ data: { dogs: [createDog({ photoUri: 'old.jpg' })] }, services, route });
  }

  test('is replaced on the card, and the old file is deleted', async () => {
    const { photos } = await renderDogWithPhoto(EDIT_ROUTE);
    photos.pickResult = 'bmV3';

    await pressButton('Change photo');
    await pressButton('Save');

    const [fileName] = photos.files.keys();
    expect([...photos.files.values()]).toEqual(['bmV3']);
    expect(getImages().at(-1)).toHaveProp('source', { uri: photos.getPhotoUri(fileName!) });
  });

  test('that cannot be opened is reported, and the current one stays', async () => {
    const { photos } = await renderDogWithPhoto(EDIT_ROUTE);
    photos.pickResult = new Error('Simulated decoding failure');

    await pressButton('Change photo');

    expect(screen.getByText('That photo couldn’t be opened. Try another one.')).toBeVisible();
    expect(getImages().at(-1)).toHaveProp('source', { uri: photos.getPhotoUri('old.jpg') });
  });

  test('gives way to the mascot when its file is missing', async () => {
    await renderDogWithPhoto('/dogs');
    const avatar = getImages().at(-1)!.parent!;

    await fireEvent(getImages().at(-1)!, 'error');

    expect(avatar.queryAll(({ type }) => type === 'Image')).toHaveLength(0);
    expect(avatar.queryAll(({ type }) => type === 'RNSVGPath')).not.toHaveLength(0);
  });
});
