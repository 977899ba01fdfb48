import { NativeModules, Platform } from 'react-native';

import '../../dev/testing/nativeModules';
import { files } from './files';

const { ReactNativeFs, RNDocumentPicker } = NativeModules;

const { uri, bookmarkedSource, temporarySource } = Platform.select({
  android: {
    uri: 'content://downloads/document/primary%3ADownload%2FGold%20stock.csv',
    bookmarkedSource: 'content://downloads/document/primary%3ADownload%2FGold%20stock.csv',
    temporarySource: 'content://downloads/document/primary%3ADownload%2FGold%20stock.csv',
  },
  ios: {
    uri: 'file:///iCloud/Gold%20stock.csv',
    bookmarkedSource: 'bookmark://Ym9va21hcms=',
    temporarySource: '/iCloud/Gold stock.csv',
  },
});

const NO_BOOKMARK = { bookmarkStatus: 'error', bookmark: undefined };

const writeOriginal = (text, source = bookmarkedSource) =>
  ReactNativeFs.contentsByPath.set(source, Buffer.from(text));

const pickFile = resultOverrides => {
  const result = { uri, name: 'Gold stock.csv', size: 7, nativeType: 'text/csv' };
  RNDocumentPicker.pick.mockResolvedValue([
    { ...result, bookmarkStatus: 'success', bookmark: 'Ym9va21hcms=', ...resultOverrides },
  ]);
  return files.pickFile();
};

const readText = async file => Buffer.from(await file.readBytes()).toString();

beforeEach(() => {
  writeOriginal('EPC,SKU');
});

describe('pickFile', () => {
  it('asks for long-term access to the original', async () => {
    await pickFile();

    expect(RNDocumentPicker.pick).toHaveBeenCalledWith(
      expect.objectContaining({ mode: 'open', requestLongTermAccess: true })
    );
  });

  it('returns the name and size without opening the file', async () => {
    const file = await pickFile();

    expect(file).toMatchObject({ name: 'Gold stock.csv', size: 7 });
    expect(ReactNativeFs.copyFile).not.toHaveBeenCalled();
  });

  it('measures a file whose provider reports no size', async () => {
    expect((await pickFile({ size: null })).size).toBe(7);
  });

  it('takes the name from the URI when the provider reports none', async () => {
    expect((await pickFile({ name: null })).name).toBe('Gold stock.csv');
  });

  it("releases the picker's access once it has a bookmark", async () => {
    await pickFile();

    expect(RNDocumentPicker.releaseSecureAccess).toHaveBeenCalledWith([uri]);
  });

  it('returns no reference when long-term access is refused', async () => {
    expect((await pickFile(NO_BOOKMARK)).reference).toBeNull();
  });

  it('returns null when the user cancels', async () => {
    RNDocumentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await files.pickFile()).toBeNull();
  });

  it('reports any other picker error as file_unreadable', async () => {
    RNDocumentPicker.pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

    await expect(files.pickFile()).rejects.toMatchObject({ code: 'file_unreadable' });
  });
});

describe('readBytes', () => {
  it.each(['EPC,ပစ္စည်းကုဒ်', ''])('returns the content %j', async text => {
    writeOriginal(text);

    expect(await readText(await pickFile())).toBe(text);
  });

  it('reads a file that has no bookmark', async () => {
    writeOriginal('Tag,Code', temporarySource);

    expect(await readText(await pickFile(NO_BOOKMARK))).toBe('Tag,Code');
  });

  it('leaves no copy behind', async () => {
    await readText(await pickFile());

    expect([...ReactNativeFs.contentsByPath.keys()]).toEqual([bookmarkedSource]);
  });

  it('reports a deleted file as file_unreadable', async () => {
    const file = await pickFile();
    ReactNativeFs.contentsByPath.clear();

    await expect(file.readBytes()).rejects.toMatchObject({ code: 'file_unreadable' });
  });
});

describe('reopenFile', () => {
  it('reads the current content of the original', async () => {
    const { reference } = await pickFile();
    writeOriginal('EPC,SKU,Name');

    const file = await files.reopenFile(JSON.parse(JSON.stringify(reference)));

    expect(await readText(file)).toBe('EPC,SKU,Name');
  });

  it('returns the current size without loading the content', async () => {
    const { reference } = await pickFile();
    writeOriginal('EPC,SKU,Name');

    const file = await files.reopenFile(reference);

    expect(file.size).toBe(12);
    expect(ReactNativeFs.readFile).not.toHaveBeenCalled();
  });

  it('returns null when the original is no longer accessible', async () => {
    const { reference } = await pickFile();
    ReactNativeFs.contentsByPath.clear();

    expect(await files.reopenFile(reference)).toBeNull();
  });
});
