import { screen } from '@testing-library/react-native';

import { buildItems } from '../../../dev/testing/builders';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../dev/testing/renderApp';
import { createList } from '../../../dev/testing/scannerFixture';
import { createTestStore } from '../../../dev/testing/testStore';

const ITEMS = buildItems(3, index => ({ location: index < 2 ? 'Safe' : 'Window' }));

jest.useFakeTimers({ advanceTimers: true });

const openList = async () => {
  const { store, services } = await createTestStore();
  const list = await createList(services.database, ITEMS);
  await renderApp({ store, services });
  await pressButton(/Gold showroom/);
  return { ...services, list };
};

describe('with a location filter', () => {
  beforeEach(async () => {
    await openList();
    await pressButton('All locations');
    await pressControl('radio', 'Safe');
  });

  it('clears the filter from its chip', async () => {
    await pressButton('Clear the location filter');

    expect(screen.getByText('Start check · 3 items')).toBeOnTheScreen();
  });

  it('offers to search outside the filter when nothing in it matches', async () => {
    await enterText('Search', 'RG-1002');

    await pressButton('Search the whole list');

    expect(screen.getByText('RG-1002')).toBeOnTheScreen();
  });
});

describe('after closing Rename with a typed name', () => {
  beforeEach(async () => {
    await openList();
    await pressButton('More options');
    await pressButton('Rename');
    await enterText('List name', 'Front room');
    await pressButton('Close');
  });

  it('restores the typed name when the user keeps editing', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('List name')).toHaveDisplayValue('Front room');
  });

  it('starts from the saved name after the user discards the typed one', async () => {
    await pressButton('Discard changes');

    await pressButton('More options');
    await pressButton('Rename');

    expect(screen.getByLabelText('List name')).toHaveDisplayValue('Gold showroom');
  });
});

it('leads back to Home after another phone deleted the list', async () => {
  const { database, list } = await openList();
  await runAndSettle(() => database.deleteStockList(list.id));

  await pressButton('Back to Home');

  expect(screen.getByText('Import your first stock list')).toBeOnTheScreen();
});
