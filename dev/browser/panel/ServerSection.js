import { useEffect, useState } from 'react';

import { Section } from './Section';

const MAILBOX_POLL_INTERVAL_MS = 2000;
const FAULTS_BY_LABEL = {
  'Work normally': [],
  'Delay by 3 s': [{ delayMs: 3000 }],
  'Time out': [{ delayMs: 20000, status: 504 }],
  'Fail with 500': [{ status: 500 }],
  'Lose the response': [{ isResponseLost: true }],
  'Refuse the token once': [{ status: 401, remainingCount: 1 }],
};

const formatMail = mail =>
  mail
    ? `To: ${mail.recipient}\n${mail.subject}\n\n${mail.body}`
    : 'Password reset mail appears here.';

const useNewestMailText = devApi => {
  const [mailText, setMailText] = useState(formatMail);

  useEffect(() => {
    const readMailbox = () =>
      devApi.get('/mailbox').then(
        ({ data }) => setMailText(formatMail(data.at(-1))),
        () => setMailText('The dev server is not answering.')
      );
    const timer = setInterval(readMailbox, MAILBOX_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [devApi]);

  return mailText;
};

export const ServerSection = ({ standIns: { devApi } }) => {
  const [pathPrefix, setPathPrefix] = useState('/');
  const [faultLabel, setFaultLabel] = useState('Work normally');
  const mailText = useNewestMailText(devApi);

  // This also runs on a reload, so the server never keeps a fault that the panel does not show.
  useEffect(() => {
    const faults = FAULTS_BY_LABEL[faultLabel].map(fault => ({ ...fault, pathPrefix }));
    devApi.put('/faults', faults);
  }, [devApi, faultLabel, pathPrefix]);

  return (
    <Section title="Server" description="Failures and password reset mail">
      <label>
        Routes under
        <input
          type="text"
          value={pathPrefix}
          onChange={event => setPathPrefix(event.target.value)}
        />
      </label>
      <label>
        Behaviour
        <select value={faultLabel} onChange={event => setFaultLabel(event.target.value)}>
          {Object.keys(FAULTS_BY_LABEL).map(label => (
            <option key={label}>{label}</option>
          ))}
        </select>
      </label>
      <p>{mailText}</p>
    </Section>
  );
};
