import { createRowCodec } from './rowCodecs';

const FIELDS = [{ name: 'epc' }, { name: 'readCount', emptyValue: 0 }];

it('stores the values of each field under its name', () => {
  const rows = [
    { epc: 'AA', readCount: 0 },
    { epc: 'BB', readCount: 2 },
  ];

  expect(createRowCodec(FIELDS).encode(rows)).toEqual({ epc: ['AA', 'BB'], readCount: [0, 2] });
});

it('leaves out a field that is empty in every row', () => {
  expect(createRowCodec(FIELDS).encode([{ epc: 'AA', readCount: 0 }])).toEqual({ epc: ['AA'] });
});

it('reads rows that were stored before a field was added', () => {
  const columns = createRowCodec(FIELDS).encode([{ epc: 'AA', readCount: 2 }]);

  const rows = createRowCodec([{ name: 'colour' }, ...FIELDS]).decode(columns);

  expect(rows).toEqual([{ colour: null, epc: 'AA', readCount: 2 }]);
});
