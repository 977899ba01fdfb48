import { buildItems } from '../../dev/testing/builders';
import { buildPickedFile } from '../../dev/testing/buildPickedFile';
import { createTestStore } from '../../dev/testing/testStore';
import limits from '../domain/limits.json';

it('refuses a file over the size limit without reading it', async () => {
  const { services } = await createTestStore();
  const file = { ...buildPickedFile({ items: buildItems(1) }), size: limits.maxImportBytes + 1 };

  await expect(services.sourceReader.readFile(file)).rejects.toMatchObject({
    code: 'file_too_large',
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});
