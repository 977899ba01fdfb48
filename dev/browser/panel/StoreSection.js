import { useEffect, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { Section } from './Section';

const STORE_LABELS = { google: 'Google Play', apple: 'App Store' };
const OUTCOME_LABELS = {
  paid: 'Paid',
  pending: 'Pending',
  cancelled: 'Cancelled by the user',
  refused: 'Refused',
};
const STATE_LABELS = {
  active: 'Pay',
  pending_cancelled: 'Never pay',
  cancelled: 'Stop renewal',
  grace_period: 'Fail renewal',
  on_hold: 'Put on hold',
  expired: 'Expire',
  revoked: 'Refund',
};

export const StoreSection = ({ standIns: { appState, payments } }) => {
  const [settings, setSettings] = useState(null);
  const [hint, setHint] = useState('Change the latest purchase:');

  useEffect(() => {
    payments.loadSettings().then(setSettings);
  }, [payments]);

  if (!settings) return null;

  const changeSettings = patch => {
    setSettings({ ...settings, ...patch });
    payments.changeSettings(patch);
  };

  const changePurchaseState = async state => {
    if ((await payments.listPurchases()).length === 0) {
      setHint('This store account has no purchase yet.');
      return;
    }
    await payments.changePurchaseState(state, { shouldNotifyApp: true });
    // The user makes such a change in the store's own app, and then returns.
    appState.setActive(true);
    setHint(`Done: ${STATE_LABELS[state]}. The Subscription screen asks the store when it opens.`);
  };

  const renderSelect = (label, name, optionLabels) => (
    <label>
      {label}
      <select
        value={settings[name]}
        onChange={event => changeSettings({ [name]: event.target.value })}
      >
        {Object.entries(optionLabels).map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );

  return (
    <Section title="App store" description="Payments and renewals">
      {renderSelect('This phone uses', 'store', STORE_LABELS)}
      {renderSelect('Next purchase', 'outcome', OUTCOME_LABELS)}
      <label className="checkbox">
        <input
          type="checkbox"
          checked={!settings.isReachable}
          onChange={event => changeSettings({ isReachable: !event.target.checked })}
        />
        Store unreachable
      </label>
      <button type="button" onClick={() => changeSettings({ customerId: createUuid() })}>
        Use a new store account
      </button>
      <p>{hint}</p>
      {Object.entries(STATE_LABELS).map(([state, label]) => (
        <button key={state} type="button" onClick={() => changePurchaseState(state)}>
          {label}
        </button>
      ))}
    </Section>
  );
};
