import { useState } from 'react';

import { generateRowsWithIssues, getSheetLink, SAMPLES, serializeFile } from '../../samples';
import { Section } from './Section';

const SAMPLE_FILES = [
  ...Object.values(SAMPLES),
  { fileName: 'Problem rows.csv', getRows: generateRowsWithIssues },
];

const DEMO_SHEET_ID = 'demo';
const FAILING_SHEET_IDS = [
  'private',
  'sign-in',
  'forbidden',
  'deleted',
  'deleted-tab',
  'no-download',
  'unavailable',
  'slow',
];
const REMOVED_ROW_COUNT = 5;

export const SamplesSection = ({ standIns: { devApi, files } }) => {
  const [queuedFileName, setQueuedFileName] = useState(null);
  const [sheetRows, setSheetRows] = useState(null);

  const queueSample = ({ fileName, getRows }) => {
    const file = new File([serializeFile(fileName, getRows())], fileName);
    files.queueFile(file);
    files.setOriginalFile(file);
    setQueuedFileName(fileName);
  };

  const publishRows = async rows => {
    await devApi.put(`/sheets/${DEMO_SHEET_ID}`, { title: 'Gold showroom', rows });
    setSheetRows(rows);
  };

  return (
    <Section isOpen title="Sample lists" description="Files and a shared sheet">
      {queuedFileName ? (
        <p role="status">
          Now press Import, then Choose file, in the app. It opens {queuedFileName}.
        </p>
      ) : (
        <p>Pick one, and Choose file in the app opens it.</p>
      )}
      {SAMPLE_FILES.map(sample => (
        <button key={sample.fileName} type="button" onClick={() => queueSample(sample)}>
          {sample.fileName} {sample.itemCount ? `(${sample.itemCount.toLocaleString()})` : null}
        </button>
      ))}
      <p>To try Link and Refresh, publish a sheet and paste its link.</p>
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
            type="text"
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
    </Section>
  );
};
