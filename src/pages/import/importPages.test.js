import { screen } from '@testing-library/react-native';

import { buildItems } from '../../../dev/testing/builders';
import { buildPickedFile } from '../../../dev/testing/buildPickedFile';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createTestStore } from '../../../dev/testing/testStore';

const LINK = 'https://example.com/stock.csv';

jest.useFakeTimers({ advanceTimers: true });

beforeEach(async () => {
  const file = buildPickedFile({ items: buildItems(3) });
  const downloadSheet = async () => ({
    bytes: await file.readBytes(),
    fileName: file.name,
    tabName: null,
  });
  await renderApp(await createTestStore({ sheetClient: { downloadSheet } }));
  await pressButton('Import');
  await openTab('Link');
  await enterText('Spreadsheet link', LINK);
});

it('asks before Back discards a typed link', async () => {
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the link when the user returns from the preview to change it', async () => {
  await pressButton('Load sheet');

  await pressButton('Change');

  expect(screen.getByLabelText('Spreadsheet link')).toHaveDisplayValue(LINK);
});

describe('on Match columns', () => {
  beforeEach(async () => {
    await pressButton('Load sheet');
    await pressButton('Continue');
  });

  it('goes back without a question while nothing is edited', async () => {
    await pressButton('Back');

    expect(screen.getByText('Preview')).toBeOnTheScreen();
  });

  it('asks before Back discards a typed list name', async () => {
    await enterText('List name', 'Front room');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('asks before Back discards a changed mapping', async () => {
    await pressButton('Group: Group');
    await pressControl('radio', 'Not used');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('does not offer value and weight for a file without a spare number column', () => {
    expect(screen.queryByText(/^(Value|Weight)$/)).toBeNull();
  });

  it('offers value and weight once a number column is spare', async () => {
    await pressButton('Quantity: Qty');
    await pressControl('radio', 'Not used');

    expect(screen.getAllByText(/^(Value|Weight)$/)).toHaveLength(2);
  });

  it('disables Save while no row is valid', async () => {
    await pressButton('EPC: EPC');
    await pressControl('radio', 'Name');

    expect(screen.getByRole('button', { name: /^Save/ })).toBeDisabled();
  });

  it('leaves only Home under the saved list', async () => {
    await enterText('List name', 'Front room');
    await pressButton('Save 3 items');

    await pressButton('Back');

    expect(screen.getByText('Stock lists')).toBeOnTheScreen();
  });
});
