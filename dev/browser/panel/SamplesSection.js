import { useState } from 'react';

import { generateRowsWithIssues, getSheetLink, SAMPLES, serializeFile } from '../../samples';

const SAMPLE_FILES = [
  ...Object.values(SAMPLES),
  { fileName: 'Problem rows.csv', getRows: generateRowsWithIssues },
];

const DEMO_SHEET_ID = 'demo';
const FAILING_SHEET_IDS = ['private', 'sign-in', 'forbidden', 'deleted', 'unavailable', 'slow'];
const REMOVED_ROW_COUNT = 5;

export const SamplesSection = ({ standIns: { devApi, files } }) => {
  const [message, setMessage] = useState(
    'Choose a sample, then Import and Choose file in the app.'
  );
  const [sheetRows, setSheetRows] = useState(null);

  const queueSample = ({ fileName, getRows }) => {
    const file = new File([serializeFile(fileName, getRows())], fileName);
    files.queueFile(file);
    files.setOriginalFile(file);
    setMessage(`In the app, Import and Choose file now opens ${fileName}.`);
  };

  const publishRows = async rows => {
    await devApi.put(`/sheets/${DEMO_SHEET_ID}`, { title: 'Gold showroom', rows });
    setSheetRows(rows);
  };

  return (
    <section>
      <h2>Sample lists</h2>
      <p>{message}</p>
      {SAMPLE_FILES.map(sample => (
        <button key={sample.fileName} type="button" onClick={() => queueSample(sample)}>
          {sample.fileName} {sample.itemCount ? `(${sample.itemCount.toLocaleString()})` : null}
        </button>
      ))}
      <button type="button" onClick={() => publishRows(SAMPLES.goldShowroom.getRows())}>
        Publish a sheet
      </button>
      {sheetRows ? (
        <>
          <button
            type="button"
            onClick={() => publishRows(sheetRows.toSpliced(1, REMOVED_ROW_COUNT))}
          >
            Remove {REMOVED_ROW_COUNT} of its {(sheetRows.length - 1).toLocaleString()} rows
          </button>
          <input
            readOnly
            aria-label="Sheet link"
            value={getSheetLink(DEMO_SHEET_ID)}
            onFocus={event => event.target.select()}
          />
          <p>
            For a failure, replace “{DEMO_SHEET_ID}” in the link with one of:{' '}
            {FAILING_SHEET_IDS.join(', ')}.
          </p>
        </>
      ) : null}
    </section>
  );
};
