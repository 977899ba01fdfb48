import { useEffect, useState } from 'react';

export const Introduction = ({ standIns: { devApi, keychain } }) => {
  const [loginText, setLoginText] = useState('');

  useEffect(() => {
    devApi.get('/demo-account').then(
      ({ data }) => setLoginText(`${data.email} / ${data.password}`),
      () => setLoginText('The dev server is not answering.')
    );
  }, [devApi]);

  const signInAsDemo = async () => {
    const { accountId, email, token } = (await devApi.get('/demo-account')).data;
    await keychain.saveCredentials({ accountId, email, token });
    // Unlike a reload, this also scrolls a narrow window back up to the app.
    window.location.replace(window.location.pathname);
  };

  return (
    <header id="introduction">
      <h1>Tallywave preview</h1>
      <p>
        The phone app in a browser, with its real server. The reader, app store and mail are
        simulated.
      </p>
      <ol>
        <li>Sign in with the demo account, which has a subscription.</li>
        <li>Import a spreadsheet of your own, or a sample below.</li>
        <li>Start a check, connect either reader and press Start.</li>
        <li>Press Finish, then Export CSV.</li>
      </ol>
      <button type="button" onClick={signInAsDemo}>
        Use the demo account
      </button>
      <p>{loginText}</p>
    </header>
  );
};
