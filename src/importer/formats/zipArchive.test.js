import { strFromU8 } from 'fflate';

import { expandZipEntry, listZipEntries } from './zipArchive';

// From `echo -n text > a; zip -X -fz archive.zip a`, which forces the ZIP64 records.
const ZIP64_BASE64 =
  'UEsDBC0AAAAAAGgVK17Hp4s7//////////8BABQAYQEAEAAEAAAAAAAAAAQAAAAAAAAAdGV4dFBLAQIeAy0AAAAAAGgV' +
  'K17Hp4s7BAAAAP////8BAAwAAAAAAAEAAACkgQAAAABhAQAIAAQAAAAAAAAAUEsGBiwAAAAAAAAAHgMtAAAAAAAAAAAA' +
  'AQAAAAAAAAABAAAAAAAAADsAAAAAAAAANwAAAAAAAABQSwYHAAAAAHIAAAAAAAAAAQAAAFBLBQYAAAAAAQABADsAAAD/' +
  '////AAA=';

it('reads an archive with ZIP64 records', () => {
  const [entry] = listZipEntries(Buffer.from(ZIP64_BASE64, 'base64'));

  expect([...expandZipEntry(entry)].map(chunk => strFromU8(chunk))).toEqual(['text']);
});
