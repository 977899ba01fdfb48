import openApi from '../../server/openapi.json';
import { createI18n } from '../localization';
import {
  ITEM_FIELDS,
  listFieldNames,
  RESULT_FIELDS,
  STORED_ITEM_FIELDS,
  TAG_NOTE_FIELDS,
} from './fields';

it.each([
  ['ItemColumns', STORED_ITEM_FIELDS],
  ['ResultColumns', RESULT_FIELDS],
  ['NoteColumns', TAG_NOTE_FIELDS],
])("declares the fields of the server's %s", (schemaName, fields) => {
  const { properties } = openApi.components.schemas[schemaName];

  expect(listFieldNames(fields).sort()).toEqual(Object.keys(properties).sort());
});

it.each(listFieldNames(ITEM_FIELDS))('has a label for the item field %s', name => {
  expect(createI18n('en').exists(`import:fields.${name}`)).toBe(true);
});
