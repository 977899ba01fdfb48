import { screen } from '@testing-library/react-native';

import { buildItems } from '../../../dev/testing/builders';
import { openHome } from '../../../dev/testing/checkScreens';
import { pressButton } from '../../../dev/testing/renderApp';
import { createScanStore } from '../../../dev/testing/scanStore';

jest.useFakeTimers({ advanceTimers: true });

beforeEach(async () => {
  const items = buildItems(1, () => ({ value: '1200.5' }));
  const listFields = {
    mapping: { epc: 'EPC', stockCode: 'SKU', value: 'Price' },
    amountUnits: { value: '$' },
  };
  await openHome(await createScanStore({ items, listFields }));
  await pressButton(/^Gold showroom/);
});

it('shows the value of an item in List detail', () => {
  expect(screen.getByText('$1,200.50')).toBeOnTheScreen();
});

it('shows the value of an item in the live list', async () => {
  await pressButton(/^Start check/);

  await pressButton('Missing: 1');

  expect(screen.getByRole('button', { name: 'Find item' })).toBeOnTheScreen();
  expect(screen.getByText('$1,200.50')).toBeOnTheScreen();
});
